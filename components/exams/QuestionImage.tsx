import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';

import { ImageButton } from '@/components/ink/ImageButton';
import { Button, Field, Row, Text, useTheme } from '@/components/ui';
import { getAttachmentUri } from '@/core/files';
import { useServices } from '@/core/services';
import { radii } from '@/tokens';

export function QuestionImage({ filePath }: { filePath: string }): ReactElement {
  const { t } = useTranslation('exams');
  const { files } = useServices();
  return (
    <Image
      alt={t('question.image')}
      aria-label={t('question.image')}
      source={{ uri: files.getSourceUri(getAttachmentUri(files, filePath)) }}
      style={styles.image}
    />
  );
}

interface QuestionImageFieldProps {
  value: string | null;
  onChange: (filePath: string | null) => void;
}

export function QuestionImageField({ value, onChange }: QuestionImageFieldProps): ReactElement {
  const { t } = useTranslation('exams');
  const { colors } = useTheme();
  return (
    <Field label={t('question.image')}>
      <Row gap="sm">
        <View style={[styles.button, { backgroundColor: colors.primaryContainer }]}>
          <ImageButton onImport={(image) => onChange(image.filePath)} />
        </View>
        {value ? (
          <>
            <QuestionImage filePath={value} />
            <Button
              variant="text"
              isCompact
              label={t('question.removeImage')}
              onPress={() => onChange(null)}
            />
          </>
        ) : (
          <Text color="textSecondary">{t('question.noImage')}</Text>
        )}
      </Row>
    </Field>
  );
}

const styles = StyleSheet.create({
  button: { borderRadius: radii.input },
  image: { width: 120, height: 84, borderRadius: radii.small },
});
