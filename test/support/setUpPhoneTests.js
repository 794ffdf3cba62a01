/** The preset's Modal never calls onDismiss. This one does on iOS, as the native one does. */
jest.mock('react-native/Libraries/Modal/Modal', () => {
  const { createElement, useEffect, useRef } = require('react');
  const { Platform } = require('react-native');

  function Modal({ visible, onDismiss, ...props }) {
    const wasVisible = useRef(visible);
    useEffect(() => {
      if (Platform.OS === 'ios' && wasVisible.current && !visible) onDismiss?.();
      wasVisible.current = visible;
    });
    return visible ? createElement('Modal', { ...props, testID: 'modal' }) : null;
  }
  return { __esModule: true, default: Modal };
});
