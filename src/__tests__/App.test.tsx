/** @jest-environment @shopify/react-native-skia/jestEnv.js */
import { act, configure, fireEvent, render, screen, within } from '@testing-library/react-native';
import App from '../../App';
import { createTestFetch } from './support/testApi';
import { createTestServices } from './support/testServices';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.useFakeTimers();
// In fake milliseconds, so the machine's load does not matter.
configure({ asyncUtilTimeout: 20_000 });

const LAYOUT_EVENT = {
  persist() {},
  nativeEvent: { layout: { x: 0, y: 0, width: 390, height: 400 } },
};
const measuredViews = new WeakSet();
let services;

const findViews = predicate =>
  screen.UNSAFE_root.findAll(node => typeof node.type === 'string' && predicate(node.props));

/** React Native refuses a string outside Text, which the browser draws. */
function listBareStrings(children) {
  return children.flatMap(child => {
    if (typeof child === 'string') {
      return child;
    }
    return child.type === 'Text' ? [] : listBareStrings(child.children ?? []);
  });
}

/** Gives each new view a size, because the test renderer has no layout, and runs due timers. */
async function settleScreen() {
  await act(async () => {
    for (const view of findViews(props => props.onLayout)) {
      if (!measuredViews.has(view)) {
        measuredViews.add(view);
        view.props.onLayout(LAYOUT_EVENT);
      }
    }
  });
  await act(() => jest.advanceTimersByTimeAsync(100));
  expect(listBareStrings([screen.toJSON()].flat())).toEqual([]);
}

async function pressControl(name, role = 'button') {
  const [control] = await screen.findAllByRole(role, { name, disabled: false });
  await act(async () => void fireEvent.press(control));
  await settleScreen();
  await settleScreen();
}

/** Opens and closes the panel of each toolbar tool, and returns the titles of the panels. */
async function visitPanels(toolNames) {
  const panelTitles = [];
  for (const name of toolNames) {
    await pressControl(name);
    const [panel] = findViews(props => props.role === 'region');
    panelTitles.push(panel.props['aria-label']);
    fireEvent.press(within(panel).getByRole('button', { name: 'Done' }));
  }
  return panelTitles;
}

beforeEach(async () => {
  jest.spyOn(console, 'error');
  jest.spyOn(console, 'warn');
  global.fetch = createTestFetch();
  services = createTestServices();
  render(<App services={services} />);
  await pressControl('Register', 'tab');
  fireEvent.changeText(screen.getByLabelText('Display name'), 'Hana');
  fireEvent.changeText(screen.getByLabelText('E-mail'), 'hana@example.com');
  fireEvent.changeText(screen.getByLabelText('Password'), 'a long passphrase');
  await pressControl('Create account');
});

afterEach(() => {
  expect(console.error).not.toHaveBeenCalled();
  expect(console.warn).not.toHaveBeenCalled();
});

test('renders every tab and Checkout', async () => {
  expect(await screen.findByText('Make goods')).toBeVisible();
  await pressControl('My Designs', 'tab');
  expect(await screen.findByText('No designs yet')).toBeVisible();
  await pressControl('Chat', 'tab');
  expect(await screen.findByRole('button', { name: 'Send' })).toBeVisible();
  await pressControl('Account', 'tab');
  expect(await screen.findByText('hana@example.com')).toBeVisible();
  await pressControl('Cart, 1', 'tab');
  expect(await screen.findByText('Festival shirt')).toBeVisible();
  await pressControl('Checkout');
  expect(await screen.findByLabelText('Postal code')).toBeVisible();
});

test('edits a T-shirt with text and a photo, and reaches 3D Preview and Add to Cart', async () => {
  for (const name of ['New design', /^T-shirt/, /Print area/, 'Text', 'Add a heading']) {
    await pressControl(name);
  }
  fireEvent.changeText(await screen.findByLabelText('Your text'), '夏祭り 2027');
  await pressControl('Done');
  const textTools = ['Fonts', 'Format', 'Colour', 'Effects', 'Position', 'Layers'];
  expect(await visitPanels(textTools)).toEqual(textTools);

  await pressControl('Images');
  await pressControl('Photo library');
  const imageTools = ['Crop', 'Adjust', 'Mask', 'Opacity', 'Shapes', 'Background'];
  expect(await visitPanels(imageTools)).toEqual(imageTools);

  await pressControl('Preview 3D');
  expect(findViews(props => props.source?.html)).toHaveLength(1);
  await pressControl('Add to Cart');
  expect(await screen.findByRole('heading', { name: 'Add to Cart' })).toBeVisible();
});

test('shares a digital design as a PNG file', async () => {
  await pressControl('New design');
  await pressControl('Digital', 'tab');
  for (const name of [/^Square post/, 'Export', 'Share']) {
    await pressControl(name);
  }
  expect(services.shareFile).toHaveBeenCalledWith(expect.stringMatching(/\.png$/), 'image/png');
});
