// Fails a test that logs a warning or an error. A test that expects one mocks that console method.
import { format } from 'node:util';

const errors = [];

for (const methodName of ['warn', 'error']) {
  const printMessage = console[methodName];
  console[methodName] = (...values) => {
    // Throwing here would reach the caller, which may catch it, instead of the test.
    errors.push(new Error(`Unexpected console.${methodName}: ${format(...values)}`));
    printMessage(...values);
  };
}

function throwFirstError() {
  const [firstError] = errors.splice(0);
  if (firstError) {
    throw firstError;
  }
}

afterEach(throwFirstError);
afterAll(throwFirstError);
