import {
  act,
  isHiddenFromAccessibility,
  screen,
} from '@testing-library/react-native';

const STATE_NAMES_BY_ROLE = {
  checkbox: 'checked',
  radio: 'checked',
  switch: 'checked',
  tab: 'selected',
};
const SLIDER_ROLES = ['slider', 'adjustable'];
// The platform gives these host components their role and state.
const NATIVE_CONTROL_TYPES = ['TextInput', 'RCTSwitch'];
// Pressable sets onClick on its host view.
const HANDLER_NAMES = ['onClick', 'onPress', 'onAccessibilityAction'];

function isHostElement(element) {
  return typeof element.type === 'string';
}

function isControl(element) {
  return (
    NATIVE_CONTROL_TYPES.includes(element.type) ||
    HANDLER_NAMES.some(name => element.props[name])
  );
}

function listControls() {
  return screen.UNSAFE_root.findAll(
    element =>
      isHostElement(element) &&
      isControl(element) &&
      !isHiddenFromAccessibility(element),
  );
}

function getTextContent(node) {
  if (typeof node === 'string') {
    return node;
  }
  return node.props['aria-hidden']
    ? ''
    : node.children.map(getTextContent).join('');
}

function getLabel(control) {
  const {props} = control;
  return (
    props['aria-label'] ?? props.accessibilityLabel ?? getTextContent(control)
  );
}

function getRole({props}) {
  return props.role ?? props.accessibilityRole;
}

function hasRequiredState(control) {
  const {props} = control;
  const role = getRole(control);
  if (SLIDER_ROLES.includes(role)) {
    return (props['aria-valuetext'] ?? props['aria-valuenow']) !== undefined;
  }
  const stateName = STATE_NAMES_BY_ROLE[role];
  return !stateName || props.accessibilityState?.[stateName] !== undefined;
}

// VoiceOver reads an accessible view as one element, and never focuses its descendants.
function hasAccessibleAncestor({parent}) {
  return (
    parent !== null &&
    ((parent.type === 'View' && parent.props.accessible) ||
      hasAccessibleAncestor(parent))
  );
}

function listControlViolations(control) {
  const label = getLabel(control);
  const hasRole =
    getRole(control) || NATIVE_CONTROL_TYPES.includes(control.type);
  const name = label || getRole(control) || control.type;
  return [
    !label && `${name} has no label`,
    !hasRole && `${name} has no role`,
    !hasRequiredState(control) && `${name} has no state`,
    hasAccessibleAncestor(control) && `${name} is inside an accessible view`,
  ].filter(Boolean);
}

// Covers the controls of the rendered tree that are not hidden from screen readers.
export function listAccessibilityViolations() {
  return listControls().flatMap(listControlViolations);
}

export function listControlLabels() {
  return listControls().map(getLabel);
}

// expectedLabel is a label that only the screen under test has, so that no other screen can pass.
export async function expectAccessibleScreen(expectedLabel) {
  await screen.findAllByLabelText(expectedLabel);
  // FlashList finishes loading one frame after its first layout.
  await act(() => new Promise(resolve => requestAnimationFrame(resolve)));
  expect(listAccessibilityViolations()).toEqual([]);
}
