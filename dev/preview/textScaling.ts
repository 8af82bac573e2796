import { type ReactNode, type Ref, useImperativeHandle, useLayoutEffect, useState } from 'react';
import {
  Dimensions,
  StyleSheet,
  Text,
  TextInput,
  type TextProps,
  type TextStyle,
} from 'react-native';

// react-native-web ignores the system text size and `adjustsFontSizeToFit`. This module adds both.

interface ForwardRefComponent {
  render: (props: TextProps, ref: Ref<HTMLElement | null>) => ReactNode;
}

function getScaledStyle(props: TextProps, fontScale: number): TextStyle {
  const { allowFontScaling = true, maxFontSizeMultiplier } = props;
  const { fontSize, lineHeight } = StyleSheet.flatten(props.style) ?? {};
  const scale = allowFontScaling ? Math.min(fontScale, maxFontSizeMultiplier || fontScale) : 1;
  return { fontSize: fontSize && fontSize * scale, lineHeight: lineHeight && lineHeight * scale };
}

function shrinkToFit(element: HTMLElement, maxFontSize: number): void {
  // Unlike scrollWidth, a range has a fractional width.
  const textRange = document.createRange();
  textRange.selectNodeContents(element);
  for (let fontSize = maxFontSize; fontSize > 0; fontSize -= 1) {
    element.style.fontSize = `${fontSize}px`;
    if (textRange.getBoundingClientRect().width <= element.getBoundingClientRect().width) return;
  }
}

function patchComponent(component: ForwardRefComponent, fontScale: number): void {
  const { render } = component;
  component.render = function ScaledText(props, ref) {
    'use no memo';
    const [element, setElement] = useState<HTMLElement | null>(null);
    const scaledStyle = getScaledStyle(props, fontScale);
    const isFitted = props.adjustsFontSizeToFit === true;
    useImperativeHandle<HTMLElement | null, HTMLElement | null>(
      isFitted ? ref : null,
      () => element,
    );
    useLayoutEffect(() => {
      const { fontSize } = scaledStyle;
      if (!element?.parentElement || !fontSize) return undefined;
      const observer = new ResizeObserver(() => {
        requestAnimationFrame(() => shrinkToFit(element, fontSize));
      });
      observer.observe(element.parentElement);
      return () => observer.disconnect();
    });
    return render({ ...props, style: [props.style, scaledStyle] }, isFitted ? setElement : ref);
  };
}

/** Renders text as a device does whose system text size is `fontScale` times the default. */
export function applyFontScale(fontScale: number): void {
  const { get: getDimensions } = Dimensions;
  Dimensions.get = (name) => Object.assign(getDimensions(name), { fontScale });
  for (const component of [Text, TextInput]) {
    patchComponent(component as unknown as ForwardRefComponent, fontScale);
  }
}
