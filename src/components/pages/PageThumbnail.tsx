import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';

import type { Annotation } from '@/domain/annotations';
import type { PlanPage } from '@/domain/editPlan';
import { rotated, type Size, viewSize } from '@/domain/pageGeometry';
import { useEditState } from '@/services/editing';

import { Icon } from '../Icon';
import { PAPER, themedStyles, useTheme } from '../theme';
import { Marks } from './Marks';
import { useSmallPicture } from './useSmallPicture';

/** The shape that shows until the page's own is known. */
const USUAL_PAGE: Size = { width: 210, height: 297 };

interface PageThumbnailProps {
  page: PlanPage;
  box: Size;
  /** Those of the open document unless given. Give none for a page of another file. */
  annotations?: readonly Annotation[];
}

/** A page with its annotations, as large as fits in `box`. Its parent names it. */
export function PageThumbnail({ annotations, ...props }: PageThumbnailProps): ReactElement {
  return annotations ? <FittedPage {...props} annotations={annotations} /> : <OpenDocumentPage {...props} />;
}

function OpenDocumentPage(props: Omit<PageThumbnailProps, 'annotations'>): ReactElement {
  return <FittedPage {...props} annotations={useEditState((state) => state.plan.annotations)} />;
}

function FittedPage({ page, box, annotations }: Required<PageThumbnailProps>): ReactElement {
  const styles = useStyles();
  const theme = useTheme();
  const drawn = useSmallPicture(page.source, Math.max(box.width, box.height) * PixelRatio.get());
  const picture = drawn === 'failed' ? undefined : drawn;
  const shape = picture ? viewSize(picture.geometry) : USUAL_PAGE;
  const turned = picture ? viewSize(rotated(picture.geometry, page.rotation)) : shape;
  const scale = Math.min(box.width / turned.width, box.height / turned.height);
  // The view turns, so that a rotated page shows at once and is not drawn again.
  const transform = [{ rotate: `${page.rotation}deg` }];
  const size = { width: shape.width * scale, height: shape.height * scale };
  const own = annotations.filter(({ pageId }) => pageId === page.id);
  return (
    <View aria-hidden style={[styles.centred, styles.box, box]}>
      <View style={[styles.centred, styles.page, picture && [styles.paper, { transform }], size]}>
        {drawn === 'failed' && <Icon name="file-alert-outline" color={theme.secondaryText} size={28} />}
        {picture?.uri !== undefined && (
          // No cache: pictures of a document must not reach the disk.
          <Image
            source={{ uri: picture.uri }}
            cachePolicy="none"
            contentFit="fill"
            alt=""
            style={StyleSheet.absoluteFill}
          />
        )}
        {picture && own.length > 0 && (
          <View style={StyleSheet.absoluteFill}>
            <Marks
              annotations={own}
              geometry={picture.geometry}
              scale={scale}
              visible={{ x: 0, y: 0, ...size }}
            />
          </View>
        )}
      </View>
    </View>
  );
}

const useStyles = themedStyles((theme) => ({
  centred: { alignItems: 'center', justifyContent: 'center' },
  box: { pointerEvents: 'none' },
  page: { overflow: 'hidden', backgroundColor: theme.field, boxShadow: `0 0 0 1px ${theme.border}` },
  paper: { backgroundColor: PAPER },
}));
