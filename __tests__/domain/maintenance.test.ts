import { defineRequestInput } from '../../src/domain/maintenance';

it('refuses a request for an area that is not among the active ones', () => {
  const schema = defineRequestInput([{ id: 'pool' }]);

  expect(() => schema.validateSyncAt('areaId', { areaId: 'gym' })).toThrow('Choose an area.');
});
