const libraryMock = require('@gorhom/bottom-sheet/mock');
const { Portal, PortalProvider } = require('@gorhom/portal');
const { useImperativeHandle, useState } = require('react');
const { View } = require('react-native');

/**
 * The library's mock always renders its children in place. This one opens and closes in a portal.
 * Setting `shouldDropDismissal` on it drops the next dismissal, as the library does before its
 * first layout.
 */
function BottomSheetModal({ ref, onDismiss, children }) {
  const [isPresented, setIsPresented] = useState(false);
  useImperativeHandle(ref, () => ({
    present: () => setIsPresented(true),
    dismiss() {
      if (BottomSheetModal.shouldDropDismissal) {
        Object.assign(BottomSheetModal, { shouldDropDismissal: false });
        return;
      }
      setIsPresented(false);
      onDismiss();
    },
  }));
  if (!isPresented) return null;
  return (
    <Portal>
      <View>{children}</View>
    </Portal>
  );
}

module.exports = { ...libraryMock, BottomSheetModal, BottomSheetModalProvider: PortalProvider };
