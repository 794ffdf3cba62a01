import { useIsFocused, useScrollToTop } from 'expo-router';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { type FlatList, type LayoutChangeEvent, useWindowDimensions } from 'react-native';

import { SIZE } from '../../../ui/tokens';
import { useQrStore } from '../../stores';
import type { QrCode } from '../qrCode';

/** Scrolls the QR tab to the form when it is filled or has an error, and to a search's results. */
export function useListScrolling() {
  const formRevision = useQrStore((state) => state.formRevision);
  const formError = useQrStore((state) => state.formError);
  const isSearching = useQrStore((state) => state.query !== '');
  const windowHeight = useWindowDimensions().height;
  const listRef = useRef<FlatList<QrCode>>(null);
  const [savedCodesY, setSavedCodesY] = useState(0);
  useScrollToTop(listRef);

  // The form is filled while QR Detail covers the list, and a hidden list ignores scroll commands.
  const isFocused = useIsFocused();
  const shownRevision = useRef(formRevision);
  useEffect(() => {
    if (!isFocused || shownRevision.current === formRevision) return;
    shownRevision.current = formRevision;
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [isFocused, formRevision]);

  useEffect(() => {
    if (formError) listRef.current?.scrollToOffset({ offset: 0 });
  }, [formError]);

  // Below the form, the keyboard would cover the results. The compact title bar covers the top.
  const searchOffset = savedCodesY - SIZE.touchTarget;
  const scrollToResults = useEffectEvent(() =>
    listRef.current?.scrollToOffset({ offset: searchOffset }),
  );
  useEffect(() => {
    if (isSearching) scrollToResults();
  }, [isSearching]);

  return {
    listRef,
    onSavedCodesLayout: (event: LayoutChangeEvent) => setSavedCodesY(event.nativeEvent.layout.y),
    /** While searching, keeps the search field in place however few rows match. */
    minContentHeight: isSearching ? searchOffset + windowHeight : undefined,
  };
}
