import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Dimensions, StyleSheet } from 'react-native';

import { PreviewMap } from '../../../dev/standIns/map/PreviewMap';
import { App } from '../../src/App';
import { createTestServices, NOW } from './services';

// Long enough for a debounce, an animation and the requests that follow them.
const SETTLE_MS = 600;

beforeEach(() => {
  jest.useFakeTimers({ now: NOW });
});

afterEach(() => {
  jest.useRealTimers();
});

/** Advances the clock in two steps, so that the timers of effects rendered in the first step fire too. */
export async function advanceTime(durationMs = SETTLE_MS) {
  await act(() => jest.advanceTimersByTimeAsync(0));
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Runs `action`, such as a control of a stand-in, and waits for the app to settle. */
export async function runAndSettle(action) {
  await act(async () => {
    action();
  });
  await advanceTime();
}

/** Renders the whole app with `createTestServices(options)` and resolves those services. */
export async function renderApp(options) {
  const services = createTestServices(options);
  render(<App services={services} />);
  await advanceTime();
  return services;
}

export async function renderFreshInstall(options) {
  const services = await renderApp(options);
  await pressControl('Skip');
  return services;
}

/** Closes the app and starts it again with the same services, except for `overrides`. */
export function restartApp(services, overrides) {
  screen.unmount();
  return renderApp({ ...services, ...overrides });
}

/** Returns the topmost element with this accessibility label. */
export function getControl(label) {
  return screen.getAllByLabelText(label).at(-1);
}

export async function fireAndSettle(element, eventName, ...eventArguments) {
  fireEvent(element, eventName, ...eventArguments);
  await advanceTime();
}

export function pressControl(label) {
  return fireAndSettle(getControl(label), 'press');
}

export function typeText(label, text) {
  return fireAndSettle(getControl(label), 'changeText', text);
}

export function performAccessibilityAction(element, actionName) {
  return fireAndSettle(element, 'accessibilityAction', { nativeEvent: { actionName } });
}

export function openList() {
  return pressControl(/^Open list/);
}

export async function sortBy(label) {
  await pressControl(/^Sort:/);
  await pressControl(label);
}

export function getRows() {
  return screen.queryAllByTestId('location-row');
}

/** A label reads "2. Name, address, badge, distance, travel time". */
export function getRowLabels() {
  return getRows().map((row) => row.props.accessibilityLabel);
}

export function getRowNames() {
  return getRowLabels().map((label) => label.match(/^\d+\. ([^,]*)/)[1]);
}

export function getRow(name) {
  return getRows()[getRowNames().indexOf(name)];
}

export async function chooseRowCommand(name, commandLabel) {
  await fireAndSettle(getRow(name), 'longPress');
  await pressControl(commandLabel);
}

/** Opens a location's details from the list, and leaves the list open behind them. */
export async function openDetails(name) {
  await openList();
  await chooseRowCommand(name, 'Details');
}

export async function addBySearch(query, resultName) {
  await pressControl('Add location');
  await typeText('Search for a place', query);
  await pressControl(new RegExp(`^${resultName}`));
  await pressControl('Save');
  await pressControl('Save');
}

export function getMap() {
  return screen.getByTestId('map');
}

/** Returns the props that the screen in front passes to its MapView. */
export function getMapProps() {
  return screen.UNSAFE_getAllByType(PreviewMap).at(-1).props;
}

/** Returns how far, in points, the labelled marker or dot is from the map's vertical centre line and its top. */
export function getMapPosition(label) {
  const { left, top, width, height } = StyleSheet.flatten(getControl(label).props.style);
  return { fromCenter: left + width / 2 - Dimensions.get('window').width / 2, fromTop: top + height / 2 };
}

export async function openGroupMenu(groupName) {
  await pressControl('Groups');
  await pressControl(`Options for ${groupName}`);
}
