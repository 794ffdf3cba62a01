import { render, screen } from '@testing-library/react-native';
import { AccessibilityInfo, View } from 'react-native';

import { ReduceMotionProvider } from '../../src/ui/motion';
import { SlideIn } from '../../src/ui/SlideIn';
import { advanceTimers } from '../support/renderApp';

it.each([
  [false, 24],
  [true, 0],
])(
  'with Reduce Motion %s, a view slides in from %d points away',
  async (isEnabled, expectedOffset) => {
    jest.useFakeTimers();
    jest.spyOn(AccessibilityInfo, 'isReduceMotionEnabled').mockResolvedValue(isEnabled);
    render(<View />, { wrapper: ReduceMotionProvider });
    await advanceTimers();

    screen.rerender(<SlideIn testID="view" durationMs={240} offsetY={24} />);

    expect(screen.getByTestId('view')).toHaveStyle({ transform: [{ translateY: expectedOffset }] });
  },
);
