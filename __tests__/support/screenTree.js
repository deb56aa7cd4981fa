// Reads properties of the rendered element tree.
import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons/static';
import {
  isHiddenFromAccessibility,
  screen,
} from '@testing-library/react-native';
import { StatusBar, StyleSheet } from 'react-native';
import { getAnimatedStyle } from 'react-native-reanimated';

const isHost = element => typeof element.type === 'string';
const isText = element => element.type === 'Text';
const getStyle = element => StyleSheet.flatten(element.props.style) ?? {};
const isIcon = element =>
  getStyle(element).fontFamily === 'MaterialDesignIcons';

const findHosts = (predicate, root = screen.root) =>
  root.findAll(element => isHost(element) && predicate(element));

const findShownHosts = predicate =>
  findHosts(predicate).filter(element => !isHiddenFromAccessibility(element));

/** Returns the nearest host element that matches, starting at `element`, or null. */
const findClosestHost = (element, predicate) =>
  !element || (isHost(element) && predicate(element))
    ? element
    : findClosestHost(element.parent, predicate);

const listOwnTexts = element =>
  element.children.filter(child => typeof child === 'string');

export const findScrollView = element =>
  findClosestHost(element, ({ type }) => type === 'RCTScrollView');

export const isInScrollView = element => findScrollView(element) !== null;

/** The native screens of the root stack, from the bottom up. */
export const listStackScreens = () =>
  findHosts(({ props }) => props.onNativeDismissCancelled);

/** The number of routes in the root stack; 1 on a tab. */
export const countStackScreens = () => listStackScreens().length;

export const listAnimatedStyles = () =>
  findHosts(({ props }) => props.jestAnimatedStyle).map(getAnimatedStyle);

/** Jest has no layout, so a flexible dimension counts as large enough. */
const getMinSize = element => {
  const { minWidth, minHeight, flexGrow } = getStyle(element);
  if (element.type === 'TextInput') {
    return minHeight ?? 0;
  }
  return minHeight === undefined && flexGrow > 0
    ? Infinity
    : Math.min(minWidth ?? 0, minHeight ?? 0);
};

const describeControl = element => ({
  role: element.props.accessibilityRole,
  label: element.props.accessibilityLabel,
  minSize: getMinSize(element),
  texts: findHosts(child => isText(child) && !isIcon(child), element)
    .map(text => listOwnTexts(text).join(''))
    .filter(Boolean),
});

/** Plain data about the focused screen, which stays valid after unmounting. */
export const describeScreen = () => ({
  controls: findShownHosts(
    ({ props }) => props.onClick && props.onResponderRelease,
  ).map(describeControl),
  fields: findShownHosts(({ type }) => type === 'TextInput').map(
    describeControl,
  ),
  rawTexts: findHosts(element => !isText(element)).flatMap(listOwnTexts),
  iconNames: screen
    .UNSAFE_queryAllByType(MaterialDesignIcons)
    .map(icon => icon.props.name),
  // React Native applies the StatusBar that was mounted last.
  statusBarStyle: screen.UNSAFE_getAllByType(StatusBar).at(-1).props.barStyle,
});

/** A gradient has one background colour per stop. */
const listBackgroundColors = element =>
  element.props.colors ??
  [getStyle(element).backgroundColor].filter(
    color => color && color !== 'transparent',
  );

const listTextColors = element =>
  [getStyle(element).color, element.props.placeholderTextColor].filter(Boolean);

/** Returns { text, color, backgroundColor } for each text and field of the focused screen. */
export const listColorPairs = () =>
  findShownHosts(
    element => isText(element) || element.type === 'TextInput',
  ).flatMap(element => {
    const background = findClosestHost(
      element,
      host => listBackgroundColors(host).length > 0,
    );
    return listTextColors(element).flatMap(color =>
      listBackgroundColors(background).map(backgroundColor => ({
        text: listOwnTexts(element).join(''),
        color,
        backgroundColor,
      })),
    );
  });
