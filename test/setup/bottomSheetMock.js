const libraryMock = require('@gorhom/bottom-sheet/mock');
const { useImperativeHandle, useState } = require('react');
const { View } = require('react-native');

/**
 * The library's mock always renders its children. This one opens and closes. Setting
 * `shouldDropDismissal` on it drops the next dismissal, as the library does before its first layout.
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
  return isPresented ? <View>{children}</View> : null;
}

module.exports = { ...libraryMock, BottomSheetModal };
