import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { act, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { Provider } from 'react-redux';
import { launchStatusChanged, selectLaunchStatus } from '../redux/launchSlice';
import { createAppStore } from '../redux/store';
import { useFocusedSelector } from './useFocusedSelector';

const Tab = createBottomTabNavigator();

const StatusScreen = () => <Text testID="status">{useFocusedSelector(selectLaunchStatus)}</Text>;
const OtherScreen = () => null;

const getStatus = () => screen.getByTestId('status', { includeHiddenElements: true });

function renderTabs() {
  const store = createAppStore({});
  const navigation = createNavigationContainerRef();
  render(
    <Provider store={store}>
      <NavigationContainer ref={navigation}>
        <Tab.Navigator tabBar={OtherScreen} screenOptions={{ headerShown: false }}>
          <Tab.Screen name="Status" component={StatusScreen} />
          <Tab.Screen name="Other" component={OtherScreen} />
        </Tab.Navigator>
      </NavigationContainer>
    </Provider>,
  );
  return {
    changeStatus: () => act(() => store.dispatch(launchStatusChanged('ready'))),
    openTab: name => act(() => navigation.navigate(name)),
  };
}

it('follows the store while the screen is focused', () => {
  renderTabs().changeStatus();

  expect(getStatus()).toHaveTextContent('ready');
});

it('ignores a change while the screen is not focused', () => {
  const { changeStatus, openTab } = renderTabs();
  openTab('Other');

  changeStatus();

  expect(getStatus()).toHaveTextContent('loading');
});

it('shows that change when the screen is focused again', () => {
  const { changeStatus, openTab } = renderTabs();
  openTab('Other');
  changeStatus();

  openTab('Status');

  expect(getStatus()).toHaveTextContent('ready');
});
