import { isHiddenFromAccessibility, screen, within } from '@testing-library/react-native';

type HostElement = typeof screen.root;

// Other components, such as `Switch`, pass `aria-label` to native code, which ignores it.
const ARIA_LABEL_TYPES = ['View', 'Text', 'TextInput'];
const EVENT_PROPS = ['onClick', 'onPress', 'onChange', 'onChangeText'];

/** Describes each control on the screen that VoiceOver or TalkBack cannot announce or reach. */
export function listAccessibilityViolations(): string[] {
  return screen.UNSAFE_root.findAll(isControl).flatMap((control) => {
    const role = getRole(control);
    const name = getName(control);
    return [
      !role && `"${name}" has no role`,
      !name && `${role} has no name`,
      control.props.accessible === false && `"${name}" is not accessible`,
      // VoiceOver never focuses a descendant of an accessible element.
      hasAccessibleAncestor(control) && `"${name}" is inside an accessible element`,
    ].filter((violation) => violation !== false);
  });
}

function isHost(element: HostElement): boolean {
  return typeof element.type === 'string';
}

function isControl(element: HostElement): boolean {
  return (
    isHost(element) &&
    EVENT_PROPS.some((eventProp) => element.props[eventProp]) &&
    !isHiddenFromAccessibility(element)
  );
}

function getRole({ type, props }: HostElement): string | undefined {
  return String(type) === 'TextInput' ? 'textbox' : (props.role ?? props.accessibilityRole);
}

function getName(control: HostElement): string {
  const { type, props } = control;
  const ariaLabel = ARIA_LABEL_TYPES.includes(String(type)) ? props['aria-label'] : undefined;
  const texts = within(control).queryAllByText(/\S/);
  return (
    ariaLabel ?? props.accessibilityLabel ?? texts.map((text) => text.props.children).join(' ')
  );
}

function hasAccessibleAncestor({ parent }: HostElement): boolean {
  if (!parent) {
    return false;
  }
  return (isHost(parent) && parent.props.accessible === true) || hasAccessibleAncestor(parent);
}
