import { useRef, useState, type ComponentRef } from 'react';
import { Image, StyleSheet, useWindowDimensions, View } from 'react-native';

import { useExclusiveWrite, useLiveQuery, useServices } from '@/features/core';
import { loadRunDetail, type RunDetail } from '@/repositories/runs/runDetail';
import { Button } from '@/shared/components/Button';
import { ScrollContent } from '@/shared/components/ScrollContent';
import { SegmentedControl } from '@/shared/components/SegmentedControl';
import { StackScreen } from '@/shared/components/StackScreen';
import { SwitchRow } from '@/shared/components/SwitchRow';
import { SCREEN_GUTTER, SPACING } from '@/shared/constants/layout';
import type { ScreenProps } from '@/shared/types/navigation';

import { RunFallback } from '../components/RunFallback';
import { SharePreview } from '../components/SharePreview';
import { useOverlayPosition } from '../hooks/useOverlayPosition';
import { useSharePhoto } from '../hooks/useSharePhoto';
import { CANVAS_HEIGHT, CANVAS_WIDTH, SHARE_IMAGE_PIXELS } from '../shareLayout';

const TITLE = 'Share image';
const EXPORT_FAILURE_MESSAGE = 'The image couldn’t be shared. Try again.';
const MAX_PREVIEW_HEIGHT_FRACTION = 0.47;
/** The header, the footer, two rows of controls and part of a third, which shows that it scrolls. */
const RESERVED_HEIGHT = 330;

const POSITION_OPTIONS = [
  { value: 'top', label: 'Top' },
  { value: 'middle', label: 'Middle' },
  { value: 'bottom', label: 'Bottom' },
] as const;

function ShareComposer({ detail: { run, route, profile } }: { detail: RunDetail }) {
  const { viewCapture, fileSharing } = useServices().adapters;
  const runExclusiveWrite = useExclusiveWrite();
  const windowSize = useWindowDimensions();
  const canvasRef = useRef<ComponentRef<typeof View>>(null);
  const overlay = useOverlayPosition();
  const [isNameShown, setIsNameShown] = useState(false);
  const [isClimbShown, setIsClimbShown] = useState(false);
  const [isRouteShown, setIsRouteShown] = useState(false);
  const { photo, pickPhoto, removePhoto, handleLoad, handleError } = useSharePhoto();
  const content = {
    run: {
      ...run,
      name: isNameShown ? run.name : null,
      elevationGainMeters: isClimbShown ? run.elevationGainMeters : null,
    },
    route: isRouteShown ? route : null,
    profile,
  };
  const maxPreviewHeight = Math.min(
    windowSize.height * MAX_PREVIEW_HEIGHT_FRACTION,
    windowSize.height - RESERVED_HEIGHT,
  );
  const maxPreviewWidth = Math.min(
    windowSize.width - 2 * SCREEN_GUTTER,
    (maxPreviewHeight * CANVAS_WIDTH) / CANVAS_HEIGHT,
  );
  // A multiple of 4 gives the 4:5 preview whole-point edges, so no seam shows beside the photo.
  const previewWidth = 4 * Math.floor(maxPreviewWidth / 4);

  async function shareImage() {
    await overlay.finishMove();
    if (!canvasRef.current) {
      throw new Error('canvasRef must be mounted before the capture');
    }
    const pngBytes = await viewCapture.capturePng(canvasRef.current, SHARE_IMAGE_PIXELS);
    await fileSharing.shareFile({
      name: `daystride-run-${run.date}.png`,
      mimeType: 'image/png',
      writeContent: (append) => append(pngBytes),
    });
  }

  return (
    <StackScreen
      title={TITLE}
      isModal
      footer={
        <Button
          label="Export"
          icon="share"
          size="large"
          isDisabled={photo?.isLoaded === false}
          onPress={() => void runExclusiveWrite(shareImage, EXPORT_FAILURE_MESSAGE)}
        />
      }
    >
      <ScrollContent style={styles.content}>
        <SharePreview
          canvasRef={canvasRef}
          content={content}
          width={previewWidth}
          overlay={overlay}
        >
          {photo && (
            <Image
              key={photo.uri}
              source={{ uri: photo.uri }}
              // Android would otherwise decode a camera photo at full size, and fade it in.
              resizeMethod="resize"
              fadeDuration={0}
              onLoad={handleLoad}
              onError={handleError}
              style={StyleSheet.absoluteFill}
            />
          )}
        </SharePreview>
        <SegmentedControl
          accessibilityLabel="Position of the statistics"
          options={POSITION_OPTIONS}
          value={overlay.position}
          onChange={overlay.moveOverlay}
        />
        <View style={styles.backgrounds}>
          <Button
            label={photo ? 'Change photo' : 'Choose photo'}
            icon="image"
            variant="tonal"
            onPress={() => void runExclusiveWrite(pickPhoto)}
            style={styles.background}
          />
          {photo && (
            <Button
              label="Plain background"
              variant="neutral"
              onPress={removePhoto}
              style={styles.background}
            />
          )}
        </View>
        <View>
          {route && (
            <SwitchRow
              title="Show the route"
              subtitle="A route can reveal where you live."
              isOn={isRouteShown}
              onChange={setIsRouteShown}
            />
          )}
          {run.name !== null && (
            <SwitchRow title="Show the name" isOn={isNameShown} onChange={setIsNameShown} />
          )}
          {run.elevationGainMeters !== null && (
            <SwitchRow title="Show the climb" isOn={isClimbShown} onChange={setIsClimbShown} />
          )}
        </View>
      </ScrollContent>
    </StackScreen>
  );
}

export function ShareComposerScreen({ route }: ScreenProps<'ShareComposer'>) {
  const query = useLiveQuery(loadRunDetail, route.params.runId);
  return query.data ? (
    <ShareComposer detail={query.data} />
  ) : (
    <RunFallback title={TITLE} isModal query={query} />
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md, paddingBottom: 0 },
  backgrounds: { flexDirection: 'row', gap: SPACING.sm },
  background: { flex: 1, paddingHorizontal: SPACING.sm },
});
