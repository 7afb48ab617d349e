import {
  useFocusEffect,
  useNavigation,
  type ParamListBase,
} from '@react-navigation/native';
import type { BottomTabNavigationProp } from '@react-navigation/bottom-tabs';
import { useCallback } from 'react';
import { stopSelecting, useSelection } from '../store/selection';

type Navigation = BottomTabNavigationProp<ParamListBase>;

function hasStep(navigation: Navigation) {
  const { history } = navigation.getState();
  return history[history.length - 2]?.key === history[history.length - 1].key;
}

/** The step is the tab in front, entered once more in the tabs' history. */
function setStep(navigation: Navigation, wanted: boolean) {
  const state = navigation.getState();
  const front = state.routes[state.index];
  // A browser's entries are told apart by their addresses.
  const selecting = wanted || undefined;
  const stepped = hasStep(navigation);
  if (stepped === wanted && Object(front.params).selecting === selecting) {
    return;
  }
  const history = stepped ? state.history.slice(0, -1) : state.history;
  navigation.reset({
    ...state,
    history: wanted ? [...history, history[history.length - 1]] : history,
    routes: state.routes.map(route =>
      route === front
        ? { ...route, params: { ...route.params, selecting } }
        : route,
    ),
  });
}

/**
 * While the calling tab is in front, a selection is a step in the navigator's history.
 * Back, Android's or a browser's, takes that step away, which ends the selection.
 */
export function useSelectionBack() {
  const navigation = useNavigation<Navigation>();
  const selecting = useSelection(selection => selection.codes !== null);
  useFocusEffect(
    useCallback(() => {
      setStep(navigation, selecting);
      return navigation.addListener('state', () => {
        if (!navigation.isFocused()) {
          return;
        }
        if (!selecting) {
          // A browser's Forward can bring back the step of a selection that has ended.
          setStep(navigation, false);
        } else if (!hasStep(navigation)) {
          stopSelecting();
        }
      });
    }, [navigation, selecting]),
  );
}
