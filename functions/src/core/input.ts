import { ValidationError } from 'yup';
import { AppError } from '../../../src/domain/errors';

interface InputSchema<Input> {
  validateSync(value: unknown, options: { stripUnknown: boolean }): Input;
}

export function parseInput<Input>(schema: InputSchema<Input>, data: unknown): Input {
  try {
    return schema.validateSync(data ?? {}, { stripUnknown: true });
  } catch (error) {
    // yup's transforms throw a TypeError for a value of the wrong type.
    const path = error instanceof ValidationError ? error.path : 'unknown';
    throw new AppError('invalid-argument', `Invalid input: path=${path}, cause=${String(error)}`);
  }
}
