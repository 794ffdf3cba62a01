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

/**
 * @exodus/bytes takes a global Buffer to mean Node and its full TextDecoder. Hermes has no Buffer,
 * so the package is loaded without one and uses the decoders that it uses on the phone.
 */
jest.mock('@exodus/bytes/encoding.js', () => {
  const { Buffer } = globalThis;
  globalThis.Buffer = undefined;
  const encoding = jest.requireActual('@exodus/bytes/encoding.js');
  globalThis.Buffer = Buffer;
  return encoding;
});
