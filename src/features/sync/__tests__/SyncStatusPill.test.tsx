import { NavigationContext } from '@react-navigation/native';
import { render, screen, userEvent } from '@testing-library/react-native';
import { Provider } from 'react-redux';

import { createAppStore } from '@/store/createAppStore';
import { syncStatusReported } from '@/store/syncSlice';
import { createTestServices } from '@dev/testing/createTestServices';

import { SyncStatusPill } from '../components/SyncStatusPill';

function renderPill(state) {
  const store = createAppStore(createTestServices());
  store.dispatch(syncStatusReported({ ...store.getState().sync, state }));
  const navigation = { navigate: jest.fn(), isFocused: () => true };
  render(
    <Provider store={store}>
      <NavigationContext value={navigation}>
        <SyncStatusPill />
      </NavigationContext>
    </Provider>,
  );
  return navigation;
}

describe('SyncStatusPill', () => {
  it.each([
    ['synced', 'Synced'],
    ['waiting', 'Waiting'],
    ['offline', 'Offline'],
    ['needsAttention', 'Needs attention'],
  ])('labels the state %s as %j', (state, expectedLabel) => {
    renderPill(state);

    expect(screen.getByText(expectedLabel)).toBeOnTheScreen();
  });

  it('opens the sync status', async () => {
    const navigation = renderPill('synced');

    await userEvent.press(screen.getByRole('button', { name: 'Backup and sync: Synced' }));

    expect(navigation.navigate).toHaveBeenCalledWith('SyncStatus');
  });
});
