const { TestEnvironment } = require('jest-environment-node');

/**
 * Node's environment, except that a test file's timers end with the file, as an app's do with its
 * process. The Firebase SDKs leave some running after `deleteApp`: Auth keeps the 30-second timeout
 * of a failed request, and a terminated Firestore never settles a write that has a timeout.
 */
module.exports = class extends TestEnvironment {
  timerReferences = [];

  async setup() {
    await super.setup();
    const startTimer = (nativeFunction, _receiver, parameters) => {
      const timer = nativeFunction(...parameters);
      this.timerReferences.push(new WeakRef(timer));
      return timer;
    };
    this.global.setTimeout = new Proxy(setTimeout, { apply: startTimer });
    this.global.setInterval = new Proxy(setInterval, { apply: startTimer });
  }

  async teardown() {
    this.timerReferences.forEach(reference => clearTimeout(reference.deref()));
    await super.teardown();
  }
};
