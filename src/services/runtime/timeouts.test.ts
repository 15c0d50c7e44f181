import { advanceTime } from '../../../test/support/advanceTime';
import { createTestPhone } from '../../../test/support/createTestPhone';
import { AppError } from '../../lib/AppError';

/** Starts a request that never gets a response, with a timeout of 1 s. */
function startRequest(signal?) {
  const phone = createTestPhone();
  const request = { phone, errorCode: null, restartTimer: null };
  phone
    .startProcess()
    .runWithTimeout({ timeoutMs: 1_000, signal }, (requestSignal, restartTimer) => {
      request.restartTimer = restartTimer;
      return new Promise((_resolve, reject) =>
        requestSignal.addEventListener('abort', () => reject(new AppError('aborted', 'Aborted'))),
      );
    })
    .catch(error => (request.errorCode = error.code));
  return request;
}

describe('runWithTimeout', () => {
  it('rejects with timeout after timeoutMs', async () => {
    const request = startRequest();

    await advanceTime(1_000);

    expect(request.errorCode).toBe('timeout');
  });

  it('rejects with aborted when the caller aborts', async () => {
    const controller = new AbortController();
    const request = startRequest(controller.signal);

    controller.abort();
    await advanceTime();

    expect(request.errorCode).toBe('aborted');
  });

  it('counts from the last restartTimer', async () => {
    const request = startRequest();

    await advanceTime(900);
    request.restartTimer();
    await advanceTime(900);

    expect(request.errorCode).toBeNull();
  });

  it('does not count time in the background', async () => {
    const request = startRequest();

    request.phone.system.setAppState('background');
    await advanceTime(60_000);
    request.phone.system.setAppState('active');
    await advanceTime(900);

    expect(request.errorCode).toBeNull();
  });

  it('does not start counting on progress in the background', async () => {
    const request = startRequest();
    request.phone.system.setAppState('background');

    request.restartTimer();
    await advanceTime(60_000);

    expect(request.errorCode).toBeNull();
  });

  it('counts again from the return to the foreground', async () => {
    const request = startRequest();
    request.phone.system.setAppState('background');

    request.phone.system.setAppState('active');
    await advanceTime(1_000);

    expect(request.errorCode).toBe('timeout');
  });
});
