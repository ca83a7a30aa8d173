"""Generated field work, common to the seed and the simulator."""
