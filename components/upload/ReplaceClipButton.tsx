import Images from 'lucide-react-native/icons/images';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Video from 'lucide-react-native/icons/video';
import { useState, type ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { MenuSheet } from '@/components/ui/MenuSheet';
import type { ClipPicker } from '@/hooks/uploads/useClipPicker';

export function ReplaceClipButton({ picker }: { picker: ClipPicker }): ReactElement {
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  return (
    <>
      <Button
        label="Replace"
        icon={RefreshCw}
        variant="secondary"
        size="pill"
        isLoading={picker.pendingSource !== null}
        onPress={() => setIsMenuOpen(true)}
      />
      <MenuSheet
        isOpen={isMenuOpen}
        title="Replace this clip"
        items={[
          { label: 'Choose from gallery', icon: Images, onPress: () => picker.pickClip('gallery') },
          { label: 'Record a clip', icon: Video, onPress: () => picker.pickClip('camera') },
        ]}
        onClose={() => setIsMenuOpen(false)}
      />
    </>
  );
}
