"""A disposable stack of real processes on loopback, for fault tests and benchmarks."""
