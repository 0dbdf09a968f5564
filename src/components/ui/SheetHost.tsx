import { createContext, useCallback, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeOut } from 'react-native-reanimated';
import { durationsMs } from '../../theme';
import { DoubleTapGuard } from './DoubleTapGuard';

/** Shows or updates the sheet with `id`, or removes it if `panel` is null. */
type SetSheet = (id: string, panel: ReactElement | null) => void;

export const SheetHostContext = createContext<SetSheet>(() => {
  throw new Error('Sheet requires a SheetHost ancestor');
});

/**
 * Renders open sheets above `children`. Sheets are not native modals, because a modal covers the
 * toasts, and iOS cannot present one while it dismisses another.
 */
export function SheetHost({ children }: { children: ReactNode }): ReactElement {
  const [panelsById, setPanelsById] = useState(new Map<string, ReactElement>());
  const [hasShownSheet, setHasShownSheet] = useState(false);

  const setSheet = useCallback<SetSheet>((id, panel) => {
    setHasShownSheet(true);
    setPanelsById((previous) => {
      const next = new Map(previous);
      if (panel) next.set(id, panel);
      else next.delete(id);
      return next;
    });
  }, []);

  return (
    <SheetHostContext value={setSheet}>
      <View aria-hidden={panelsById.size > 0} collapsable={false} style={styles.content}>
        {children}
      </View>
      {[...panelsById].map(([id, panel], index) => (
        <Animated.View
          key={id}
          aria-hidden={index < panelsById.size - 1}
          exiting={FadeOut.duration(durationsMs.fast)}
          style={StyleSheet.absoluteFill}
        >
          {panel}
        </Animated.View>
      ))}
      {/* The key restarts the guard whenever a sheet opens or closes. */}
      {hasShownSheet && <DoubleTapGuard key={[...panelsById.keys()].join()} />}
    </SheetHostContext>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
