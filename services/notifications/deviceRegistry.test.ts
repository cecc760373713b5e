import { AppError } from '@clubform/domain/errors';
import { expect, it, vi } from 'vitest';
import { createMemoryStorage } from '../../tests/support/memoryStorage';
import { createDeviceRegistry } from './deviceRegistry';

function createRegistryFixture() {
  const devices = new Map();
  const dependencies = {
    storage: createMemoryStorage(),
    createId: () => crypto.randomUUID(),
    saveDevice: async (deviceId, device) => void devices.set(deviceId, device),
    deleteDevice: vi.fn(async (deviceId) => void devices.delete(deviceId)),
  };
  return {
    ...dependencies,
    registry: createDeviceRegistry(dependencies),
    restart: () => createDeviceRegistry(dependencies),
    listDevices: () => [...devices.values()],
  };
}

it('keeps one document when the token is replaced after a restart', async () => {
  const { registry, restart, listDevices } = createRegistryFixture();
  await registry.getPushRegistry('maya').register('old', 'ios');

  await restart().getPushRegistry('maya').register('new', 'ios');

  expect(listDevices()).toEqual([{ user_id: 'maya', push_token: 'new', platform: 'ios' }]);
});

it('keeps one document when the token is reported twice at once', async () => {
  const { registry, listDevices } = createRegistryFixture();
  const { register } = registry.getPushRegistry('maya');

  await Promise.all([register('token', 'ios'), register('token', 'ios')]);

  expect(listDevices()).toHaveLength(1);
});

it('finishes an offline sign-out after a restart', async () => {
  const { registry, restart, deleteDevice, listDevices } = createRegistryFixture();
  await registry.getPushRegistry('maya').register('token', 'ios');
  await registry.detach();
  deleteDevice.mockRejectedValueOnce(new AppError('offline', 'no connection'));
  await expect(registry.deleteDetached()).rejects.toThrow();

  await restart().deleteDetached();

  expect(listDevices()).toEqual([]);
});

it("deletes the previous account's document when another account registers", async () => {
  const { registry, listDevices } = createRegistryFixture();
  await registry.getPushRegistry('maya').register('token', 'ios');

  await registry.getPushRegistry('jun').register('token', 'ios');
  await registry.deleteDetached();

  expect(listDevices()).toMatchObject([{ user_id: 'jun' }]);
});

it('keeps the new document when an account signs in again before its old one is deleted', async () => {
  const { registry, listDevices } = createRegistryFixture();
  await registry.getPushRegistry('maya').register('old', 'ios');
  await registry.detach();

  await registry.getPushRegistry('maya').register('new', 'ios');
  await registry.deleteDetached();

  expect(listDevices()).toMatchObject([{ push_token: 'new' }]);
});
