import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { putBytesWithProgress } from './putBytes';

let request;

class FakeXmlHttpRequest {
  upload = {};
  open = vi.fn();
  setRequestHeader = vi.fn();
  abort = vi.fn(() => this.onloadend());
  send = () => (request = this);
}

function startRequest(signal) {
  const bytes = new Uint8Array(4);
  return putBytesWithProgress({ url: 'https://upload.example', bytes, signal }).catch(
    (error) => error.code,
  );
}

beforeEach(() => {
  vi.useFakeTimers();
  vi.stubGlobal('XMLHttpRequest', FakeXmlHttpRequest);
});
afterEach(() => {
  vi.useRealTimers();
  vi.unstubAllGlobals();
});

describe('putBytesWithProgress', () => {
  it('times out when no byte is sent for 45 s', async () => {
    const result = startRequest();

    vi.advanceTimersByTime(45_000);

    expect(await result).toBe('timeout');
  });

  it('keeps a slow request open while it makes progress', () => {
    void startRequest();

    vi.advanceTimersByTime(40_000);
    request.upload.onprogress({ loaded: 1 });
    vi.advanceTimersByTime(40_000);

    expect(request.abort).not.toHaveBeenCalled();
  });

  it('aborts the request when its signal is aborted', async () => {
    const controller = new AbortController();
    const result = startRequest(controller.signal);

    controller.abort();

    expect(await result).toBe('cancelled');
    expect(request.abort).toHaveBeenCalled();
  });
});
