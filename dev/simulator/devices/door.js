export const door = {
  initialState: { isOpen: false, isLocked: true },

  advanceState: (device, { environment }) => ({
    isOpen: environment.incidentTypes.includes('door_open'),
  }),

  getValues: ({ isOpen, isLocked }) => ({
    door_open: Number(isOpen),
    locked: Number(isLocked && !isOpen),
  }),

  actions: {
    unlock: () => ({ changes: { isLocked: false }, resultState: 'unlocked' }),
    lock: (device) =>
      device.isOpen
        ? { error: 'The door is open.' }
        : { changes: { isLocked: true }, resultState: 'locked' },
  },
};
