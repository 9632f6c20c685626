import { cloneElement, type ComponentType, memo, type ReactElement } from 'react';
import { G, Image, Path, Text, TSpan, type TSpanProps } from 'react-native-svg';

import type { Annotation } from '@/domain/annotations';
import { type Mark, MARKER_OPACITY, marksOf, type PathMark } from '@/domain/marks';
import type { Point } from '@/domain/pageGeometry';
import { STANDARD_FONTS } from '@/platform/standardFonts';

import { useFileUri } from '../useFileUri';

function pathData({ start, steps, isClosed }: PathMark): string {
  const pair = ({ x, y }: Point): string => `${x.toFixed(3)} ${y.toFixed(3)}`;
  const parts = steps.map((step) => `${step.length === 1 ? 'L' : 'C'}${step.map(pair).join(' ')}`);
  return `M${pair(start)}${parts.join('')}${isClosed ? 'Z' : ''}`;
}

function PathShape({ mark }: { mark: PathMark }): ReactElement {
  const { color, strokeWidth, isMarker } = mark;
  if (strokeWidth === undefined)
    return <Path d={pathData(mark)} fill={color} fillOpacity={isMarker ? MARKER_OPACITY : 1} />;
  return (
    <Path
      d={pathData(mark)}
      fill="none"
      stroke={color}
      strokeWidth={strokeWidth}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  );
}

// Pictures and letters have y pointing down, so both are flipped into page space.

function ImageShape({ mark }: { mark: Extract<Mark, { kind: 'image' }> }): ReactElement | null {
  const uri = useFileUri(mark.path);
  if (!uri) return null;
  const [a, b, c, d, e, f] = mark.matrix;
  return (
    <G transform={[a, b, -c, -d, e + c, f + d]}>
      <Image href={{ uri }} width={1} height={1} preserveAspectRatio="none" />
    </G>
  );
}

type SpanProps = TSpanProps & { textLength?: number };

/** The tablets' native span can be given a length, but the library's own components never pass one on. */
const SpanOfLength = class extends TSpan {
  override render(): ReactElement {
    const { textLength } = this.props as SpanProps;
    return cloneElement(super.render(), { textLength, lengthAdjust: 'spacingAndGlyphs' });
  }
} as ComponentType<SpanProps>;

function TextShape({ mark: { run, font, color } }: { mark: Extract<Mark, { kind: 'text' }> }): ReactElement {
  const [cos, sin] = [Math.cos(run.angle), Math.sin(run.angle)];
  return (
    <G transform={[cos, sin, sin, -cos, run.origin.x, run.origin.y]}>
      <Text
        fill={color}
        fontFamily={STANDARD_FONTS[font.family]}
        fontSize={run.fontSize}
        fontWeight={font.isBold ? 'bold' : 'normal'}
        fontStyle={font.isItalic ? 'italic' : 'normal'}
        textLength={run.length}
        lengthAdjust="spacingAndGlyphs"
      >
        {/* SVG collapses ordinary spaces. */}
        <SpanOfLength textLength={run.length}>{run.text.replaceAll(' ', '\u00A0')}</SpanOfLength>
      </Text>
    </G>
  );
}

/** One annotation, in page space. Memoised, so that a change to a page redraws only what changed. */
export const MarkShapes = memo(function MarkShapes({ annotation }: { annotation: Annotation }): ReactElement {
  return (
    <G testID={`${annotation.type} mark`}>
      {marksOf(annotation).map((mark, index) => {
        if (mark.kind === 'path') return <PathShape key={index} mark={mark} />;
        return mark.kind === 'image' ? (
          <ImageShape key={index} mark={mark} />
        ) : (
          <TextShape key={index} mark={mark} />
        );
      })}
    </G>
  );
});
