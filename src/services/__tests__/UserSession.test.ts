import { openUserSession } from '../UserSession';

it('closes the connection when a migration fails', async () => {
  const connection = { execAsync: jest.fn().mockRejectedValue(new Error('disk is full')), closeAsync: jest.fn() };
  const services = { sqlDriver: { openDatabaseAsync: async () => connection } };

  await expect(openUserSession(services, { userId: 'user' })).rejects.toThrow('disk is full');

  expect(connection.closeAsync).toHaveBeenCalled();
});
