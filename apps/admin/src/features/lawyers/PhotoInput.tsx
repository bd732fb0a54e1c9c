import { MAX_PHOTO_BYTES, PHOTO_FORMATS, type LawyerRecord } from '@legal-rights/contracts/admin/lawyers';
import { Avatar, Button, Stack, Typography } from '@mui/material';
import { useRef, type ReactElement } from 'react';
import { useNotify, useRecordContext } from 'react-admin';
import { useController } from 'react-hook-form';
import { getErrorMessage, PHOTO_REQUIREMENTS } from '../../i18n/errorMessages.ts';

/** Returns the file as base64. Rejects when it is too large or the browser cannot decode it. */
async function encodePhoto(file: File): Promise<string> {
  if (file.size > MAX_PHOTO_BYTES)
    throw new RangeError(`size must be at most ${MAX_PHOTO_BYTES}, received ${file.size}`);
  (await createImageBitmap(file)).close();
  const reader = new FileReader();
  await new Promise((onload, onerror) => Object.assign(reader, { onload, onerror }).readAsDataURL(file));
  return (reader.result as string).replace(/^[^,]*,/, '');
}

/** Edits the `photo` field of `lawyerCreationSchema`. The preview is cropped as the server crops it. */
export function PhotoInput(): ReactElement {
  const notify = useNotify();
  const fileInputRef = useRef<HTMLInputElement>(null);
  const storedUrl = useRecordContext<LawyerRecord>()?.photoUrl;
  const { value: photo, onChange: setPhoto } = useController<{ photo?: string | null }>({
    name: 'photo',
  }).field;
  const previewUrl = photo === undefined ? storedUrl : photo && `data:image/jpeg;base64,${photo}`;

  function selectFile(input: HTMLInputElement): void {
    const file = input.files?.[0];
    // Otherwise selecting the same file again fires no event.
    input.value = '';
    if (file)
      encodePhoto(file).then(setPhoto, () => notify(getErrorMessage('image_invalid'), { type: 'error' }));
  }

  return (
    <Stack direction="row" sx={{ alignItems: 'center', gap: 2 }}>
      <Avatar
        variant="rounded"
        alt="Фото юриста"
        src={previewUrl ?? undefined}
        sx={{
          width: 96,
          height: 96,
          bgcolor: 'primary.light',
          color: 'primary.main',
          '& img': { objectPosition: 'top' },
        }}
      />
      <Stack sx={{ gap: 1 }}>
        <Stack direction="row" sx={{ gap: 1, flexWrap: 'wrap' }}>
          <Button variant="outlined" onClick={() => fileInputRef.current?.click()}>
            Вибрати фото
          </Button>
          {previewUrl && <Button onClick={() => setPhoto(null)}>Прибрати фото</Button>}
        </Stack>
        <Typography variant="body2" color="textSecondary">
          {PHOTO_REQUIREMENTS}
        </Typography>
      </Stack>
      <input
        hidden
        ref={fileInputRef}
        type="file"
        accept={PHOTO_FORMATS.map((format) => `image/${format}`).join()}
        onChange={(event) => selectFile(event.target)}
      />
    </Stack>
  );
}
