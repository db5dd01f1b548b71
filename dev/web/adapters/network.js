const PROBE_INTERVAL_MS = 5000;

/** Probes /health, as NetInfo does on a phone. */
export const createNetwork = apiUrl => ({
  subscribe: listener => {
    const controller = new AbortController();
    const { signal } = controller;
    const probeHealth = async () => {
      const isOnline = await fetch(`${apiUrl}/health`, { signal }).then(
        response => response.ok,
        () => false,
      );
      if (!signal.aborted) {
        listener(isOnline);
      }
    };
    probeHealth();
    const intervalId = setInterval(probeHealth, PROBE_INTERVAL_MS);
    window.addEventListener('online', probeHealth, { signal });
    window.addEventListener('offline', probeHealth, { signal });
    return () => {
      clearInterval(intervalId);
      controller.abort();
    };
  },
});
