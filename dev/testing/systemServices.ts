export function createSystemServices() {
  return {
    liveActivity: { end: jest.fn(async () => {}) },
    searchIndex: {
      replaceItems: jest.fn(async () => {}),
      removeAllItems: jest.fn(async () => {}),
    },
  };
}
