import {act, render, screen, waitFor} from '@testing-library/react-native';
import {BackHandler, Linking} from 'react-native';
import type {
  ReactTestRendererJSON,
  ReactTestRendererNode,
} from 'react-test-renderer';
import {App} from '../App';
import {allScreens} from '../components/allScreens';
import type {DeclaredScreen} from '../components/navigation';
import {http} from '../services/apiClient';

type Ids = Record<string, string>;

/** A screen with no entry takes no parameters. */
function parametersOf(ids: Ids): Record<string, Ids> {
  const {booking: bookingId, destination: destinationId} = ids;
  const opening = (kind: string, names: string) =>
    Object.fromEntries(names.split(' ').map(name => [name, {id: ids[kind]}]));
  return {
    ...opening('package', 'Package CentrePackage CentreSchedule'),
    ...opening('session', 'CentreSession CentreWalkIn'),
    ...opening('booking', 'Trip TripMove TripSeats CentreBooking'),
    ...opening('companion', 'Companion'),
    ...opening('product', 'GearItem CentreGearItem'),
    ...opening(
      'order',
      'GearOrder GearExtend CentreGearOrder CentreGearExtend',
    ),
    ...opening('destination', 'Destination EditorDestination'),
    ...opening('reef', 'Site'),
    ...opening('site', 'EditorSite'),
    ...opening('dive', 'DiveLogForm'),
    ...opening('certification', 'WalletCertification WalletFiles'),
    Checkout: {gearOrderId: ids.heldOrder},
    Confirmation: {bookingId},
    GearKit: {bookingId},
    Guide: {q: 'turtle'},
    Animal: {name: 'turtle'},
    SiteReport: {siteId: ids.site},
    Correction: {about: 'sites', id: ids.site},
    EditorPlaces: {list: 'sites'},
    EditorConditions: {destinationId},
    EditorStations: {destinationId},
  };
}

function addressOf({name, path}: DeclaredScreen, ids: Ids) {
  const rest = new URLSearchParams(parametersOf(ids)[name]);
  const filled = path.replace(/:(\w+)/g, (_, key) => {
    const value = rest.get(key);
    rest.delete(key);
    if (!value) {
      throw new Error(`Give ${name} its ${key} in testing/tour.tsx.`);
    }
    return value;
  });
  return rest.toString() ? `${filled}?${rest}` : filled;
}

/** Where each screen is, of those that need this access. */
export const addressesFor = (access: DeclaredScreen['access'], ids: Ids) =>
  allScreens
    .filter(each => each.access === access)
    .map(each => addressOf(each, ids));

/** Makes it the moment at which a fixture was made, from which time runs on. */
export function travelTo(instant: string) {
  const start = Date.parse(instant) - performance.now();
  Date.now = () => Math.floor(start + performance.now());
}

let callsUnderWay = 0;
let problems: string[] = [];

http.interceptors.request.use(call => {
  callsUnderWay += 1;
  return call;
});
http.interceptors.response.use(
  reply => {
    callsUnderWay -= 1;
    if (reply.status >= 400) {
      problems.push(`${reply.status} from ${reply.config.url}`);
    }
    return reply;
  },
  error => {
    callsUnderWay -= 1;
    throw error;
  },
);

const TEXT_HOSTS = ['Text', 'RNSVGText', 'RNSVGTSpan'];
const DEAD_ENDS = ['Something went wrong', 'Page not found', 'No access'];

/** The native views on show. Far quicker than the testing library's queries. */
function nativeViews() {
  const views: ReactTestRendererJSON[] = [];
  function add(node: ReactTestRendererNode) {
    if (typeof node !== 'string') {
      views.push(node);
      node.children?.forEach(add);
    }
  }
  [screen.toJSON() ?? []].flat().forEach(add);
  return views;
}

/** A browser shows text anywhere, but a phone only inside Text. */
function textFaults({type, children}: ReactTestRendererJSON) {
  const texts = (children ?? []).filter(child => typeof child === 'string');
  return TEXT_HOSTS.includes(type)
    ? texts.filter(text => DEAD_ENDS.includes(text))
    : texts.map(text => `"${text}" is in a ${type}`);
}

function isShowingContent() {
  const roles = nativeViews().map(view => view.props.role);
  return roles.includes('main') && !roles.includes('progressbar');
}

/** Gives all that went wrong from `start` until nothing is loading any more. */
async function problemsOf(start: () => unknown) {
  problems = [];
  const listeners = (['error', 'warn'] as const).map(level =>
    jest
      .spyOn(console, level)
      .mockImplementation((...words) => problems.push(words.join(' '))),
  );
  await start();
  let calmChecks = 0;
  await waitFor(
    () => {
      calmChecks =
        callsUnderWay === 0 && isShowingContent() ? calmChecks + 1 : 0;
      if (calmChecks < 2) {
        throw new Error('The screen is still loading');
      }
    },
    {interval: 10, timeout: 90_000},
  );
  listeners.forEach(listener => listener.mockRestore());
  return [...problems, ...nativeViews().flatMap(textFaults)];
}

/** Starts the app from a link, as a phone does. */
export function openByLink(address: string) {
  jest
    .mocked(Linking.getInitialURL)
    .mockResolvedValue(`divecommunity://${address}`);
  return problemsOf(() => render(<App />));
}

/** Follows a link while the app is running. */
export function followLink(address: string) {
  const [, onLink] = jest.mocked(Linking.addEventListener).mock.lastCall!;
  return problemsOf(() =>
    act(async () => onLink({url: `divecommunity://${address}`})),
  );
}

/** Opens each address in turn. Gives the problems of those that had any. */
export async function tour(addresses: string[]) {
  const listening = jest.spyOn(BackHandler, 'addEventListener');
  const found: Record<string, string[]> = {launch: await openByLink('')};
  const [, goBack] = listening.mock.calls[0];
  for (const address of addresses) {
    found[address] = await followLink(address);
    // Android's back button.
    await act(async () => void goBack());
  }
  screen.unmount();
  listening.mockRestore();
  return Object.fromEntries(
    Object.entries(found).filter(([, own]) => own.length > 0),
  );
}
