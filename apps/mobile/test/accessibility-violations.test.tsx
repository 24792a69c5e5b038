import { render } from '@testing-library/react-native';
import { Pressable, Switch, TextInput, View } from 'react-native';
import { listAccessibilityViolations } from './accessibility-violations';

it.each([
  { expected: '"Save" has no role', element: <Pressable aria-label="Save" /> },
  { expected: 'button has no name', element: <Pressable role="button" /> },
  { expected: 'textbox has no name', element: <TextInput onChangeText={jest.fn()} /> },
  { expected: 'switch has no name', element: <Switch aria-label="App lock" /> },
  {
    expected: '"Save" is not accessible',
    element: <Pressable accessible={false} role="button" aria-label="Save" />,
  },
  {
    expected: '"Save" is inside an accessible element',
    element: (
      <View accessible>
        <Pressable role="button" aria-label="Save" />
      </View>
    ),
  },
])('reports that $expected', ({ element, expected }) => {
  render(element);

  expect(listAccessibilityViolations()).toEqual([expected]);
});
