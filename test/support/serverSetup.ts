// Tests provoke failures on purpose. Those that care about the log read this mock's calls.
jest.mock('firebase-functions/logger');

expect.extend({
  /** `await expect(call).toBeRefused('slotPast')` */
  async toBeRefused(call, code, params = {}) {
    const outcome = await call.then(
      () => 'no refusal',
      error => (error.name === 'Refusal' ? {code: error.code, params: error.params} : error.stack),
    );
    return {
      pass: this.equals(outcome, {code, params: expect.objectContaining(params)}),
      message: () =>
        `Expected the refusal ${code} ${JSON.stringify(params)}, and got ${this.utils.printReceived(outcome)}`,
    };
  },
});
