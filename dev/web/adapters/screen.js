export const brightness = {
  dim: async () => {
    document.body.style.filter = 'brightness(0.6)';
  },
  restore: async () => {
    document.body.style.filter = '';
  },
};

export const createKeepAwake = () => {
  let wakeLock;
  return {
    activate: () => {
      // A hidden tab is refused a wake lock.
      wakeLock = navigator.wakeLock.request().catch(() => null);
    },
    deactivate: async () => (await wakeLock)?.release(),
  };
};
