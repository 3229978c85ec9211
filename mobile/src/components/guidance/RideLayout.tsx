import { useNavigation } from '@react-navigation/native';
import {
  selectCanResumeRide,
  selectIsRiding,
  selectRide,
} from '@spokeway/core/guidance/guidanceSelectors';
import { resumeRide } from '@spokeway/core/guidance/guidanceSlice';
import { useAppDispatch, useAppSelector } from '@spokeway/core/store/hooks';
import { type PropsWithChildren, useEffect, useEffectEvent, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

import { ReplaceRideDialog } from './ReplaceRideDialog';
import { ResumeRideSheet } from './ResumeRideSheet';
import { RideBar } from './RideBar';
import { useRideRunner } from './useRideRunner';

/** Wraps every screen: runs the ride, and offers the way back to it from the other screens. */
export function RideLayout({ routeName, children }: PropsWithChildren<{ routeName?: string }>) {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const canResume = useAppSelector(selectCanResumeRide);
  const isRiding = useAppSelector(selectIsRiding);
  const hasBar = (isRiding || canResume) && routeName !== 'Navigation';
  const insets = useSafeAreaInsets();
  // The bar covers the home indicator, so the screen above it needs no bottom inset.
  const screenInsets = useMemo(
    () => (hasBar ? { ...insets, bottom: 0 } : insets),
    [hasBar, insets],
  );

  useRideRunner();
  useSummaryOnArrival(showRide);

  function showRide() {
    if (canResume) {
      dispatch(resumeRide());
    }
    navigation.navigate('Navigation', undefined, { pop: true });
  }

  return (
    <View style={styles.layout}>
      <SafeAreaInsetsContext value={screenInsets}>{children}</SafeAreaInsetsContext>
      {hasBar && <RideBar onPress={showRide} />}
      {canResume && <ResumeRideSheet onResume={showRide} />}
      <ReplaceRideDialog />
    </View>
  );
}

function useSummaryOnArrival(showRide: () => void): void {
  const hasArrived = useAppSelector(state => selectRide(state)?.hasArrived);
  const showSummary = useEffectEvent(showRide);

  useEffect(() => {
    if (hasArrived) {
      showSummary();
    }
  }, [hasArrived]);
}

const styles = StyleSheet.create({ layout: { flex: 1 } });
