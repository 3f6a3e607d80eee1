import {AxiosError} from 'axios';
import {createPublicClient} from './client';

test('a request times out after 15 seconds', async () => {
  const adapter = jest.fn(() =>
    Promise.reject(new AxiosError('timeout', 'ECONNABORTED')),
  );
  const api = createPublicClient({adapter}, () => true);

  await expect(api({url: '/owners'})).rejects.toMatchObject({code: 'timeout'});

  expect(adapter).toHaveBeenCalledWith(
    expect.objectContaining({timeout: 15_000}),
  );
});

test('an offline request fails without being sent', async () => {
  const adapter = jest.fn();
  const api = createPublicClient({adapter}, () => false);

  await expect(api({method: 'POST', url: '/points'})).rejects.toMatchObject({
    code: 'offline',
  });

  expect(adapter).not.toHaveBeenCalled();
});

test("a captive portal's 401 is not a rejected token", async () => {
  const response = {status: 401, data: '<html>Log in to the Wi-Fi</html>'};
  const adapter = () =>
    Promise.reject(new AxiosError('401', undefined, undefined, {}, response));
  const api = createPublicClient({adapter}, () => true);

  await expect(api({url: '/owners'})).rejects.toMatchObject({
    code: 'unexpected_response',
  });
});
