import { useMutation } from '@tanstack/react-query';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { PhotoPermissionSheet } from '@/components/media/PhotoPermissionSheet';
import { Avatar } from '@/components/members/Avatar';
import { Button } from '@/components/ui/Button';
import { ErrorNotice } from '@/components/ui/Notice';
import { useOwnProfile } from '@/hooks/account/useOwnProfile';
import { useImagePicker } from '@/hooks/media/useImagePicker';
import { useServices } from '@/hooks/useServices';
import { saveAvatar } from '@/services/account/profileWrites';
import { uploadImage } from '@/services/media/uploadImage';

/** Saves a chosen or removed photo at once. */
export function AvatarEditor(): ReactElement {
  const services = useServices();
  const profile = useOwnProfile();
  const { pickImage, permissionSheet } = useImagePicker();
  const change = useMutation({
    async mutationFn(uri: string | null) {
      const image = uri === null ? null : await uploadImage(services, { kind: 'avatar', uri });
      await saveAvatar(services.db, profile.userId, image?.key ?? null);
    },
  });

  async function choosePhoto(): Promise<void> {
    const image = await pickImage();
    if (image) change.mutate(image.uri);
  }

  return (
    <>
      <View className="flex-row items-center gap-4">
        <Avatar profile={profile} size={68} />
        <View className="flex-1 flex-row flex-wrap gap-1">
          <Button
            label={profile.avatarKey ? 'Change photo' : 'Add photo'}
            icon={ImagePlus}
            variant="secondary"
            size="pill"
            isLoading={change.isPending}
            onPress={choosePhoto}
          />
          {profile.avatarKey && !change.isPending && (
            <Button
              label="Remove"
              aria-label="Remove photo"
              variant="ghost"
              size="pill"
              onPress={() => change.mutate(null)}
            />
          )}
        </View>
      </View>
      <ErrorNotice error={change.error} />
      <PhotoPermissionSheet {...permissionSheet} />
    </>
  );
}
