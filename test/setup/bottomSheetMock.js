const libraryMock = require('@gorhom/bottom-sheet/mock');
const { useImperativeHandle, useState } = require('react');

/** The library's mock always renders its children. This one opens and closes. */
function BottomSheetModal({ ref, onDismiss, children }) {
  const [isPresented, setIsPresented] = useState(false);
  useImperativeHandle(ref, () => ({
    present: () => setIsPresented(true),
    dismiss() {
      setIsPresented(false);
      onDismiss();
    },
  }));
  return isPresented ? children : null;
}

module.exports = { ...libraryMock, BottomSheetModal };
