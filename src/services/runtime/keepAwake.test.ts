import { createTestPhone } from '../../../test/support/createTestPhone';

describe('runAwake', () => {
  it('keeps the screen awake when one of two tasks ends', async () => {
    const phone = createTestPhone();
    const { runAwake } = phone.startProcess();
    void runAwake(() => new Promise(() => {}));

    await runAwake(async () => {});

    expect(phone.system.isScreenKeptAwake).toBe(true);
  });

  it('lets the screen sleep after a task that rejects', async () => {
    const phone = createTestPhone();
    const { runAwake } = phone.startProcess();

    await Promise.allSettled([runAwake(() => Promise.reject(new Error('Transfer failed')))]);

    expect(phone.system.isScreenKeptAwake).toBe(false);
  });
});
