import type {ReactNode} from 'react';
import {KeyboardAvoidingView, StyleSheet, View} from 'react-native';
import {SafeAreaView} from 'react-native-safe-area-context';
import {BrandMark} from '../../components/base/BrandMark';
import {Button} from '../../components/base/Button';
import {layout} from '../../components/base/layout';
import {Text} from '../../components/base/Text';
import {ScrollBody} from '../../components/frame/ScrollBody';
import {colors, spacing} from '../../constants/theme';
import {getLanguage, i18n, useTranslate} from '../../locales/i18n';
import {useServices} from '../../services/ServicesContext';

interface AccountPageProps {
  title: string;
  subtitle?: string;
  canSignOut?: boolean;
  children?: ReactNode;
}

/** The white, centred frame of the screens before Home. */
export function AccountPage({title, subtitle, canSignOut, children}: AccountPageProps): ReactNode {
  const t = useTranslate();
  const {auth} = useServices().firebase;
  const otherLanguage = getLanguage() === 'en' ? 'zh' : 'en';
  return (
    <SafeAreaView style={styles.page}>
      <KeyboardAvoidingView behavior="padding" style={layout.fill}>
        <ScrollBody>
          <View style={styles.links}>
            <Button
              variant="link"
              icon="translate"
              label={t(`account.languages.${otherLanguage}`)}
              onPress={() => i18n.changeLanguage(otherLanguage)}
            />
            {canSignOut && (
              <Button
                variant="link"
                icon="logout"
                label={t('account.signOut')}
                onPress={() => auth.signOut()}
              />
            )}
          </View>
          <View style={styles.content}>
            <View style={[layout.gutter, styles.header]}>
              <BrandMark size={72} />
              <Text role="heading" variant="figure" color="navy" align="center">
                {title}
              </Text>
              {subtitle ? (
                <Text color="muted" align="center">
                  {subtitle}
                </Text>
              ) : null}
            </View>
            {children}
          </View>
        </ScrollBody>
      </KeyboardAvoidingView>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  page: {flex: 1, backgroundColor: colors.white},
  links: {flexDirection: 'row-reverse', justifyContent: 'space-between', padding: spacing.xs},
  content: {
    flexGrow: 1,
    width: '100%',
    maxWidth: 420,
    alignSelf: 'center',
    justifyContent: 'center',
  },
  header: {alignItems: 'center', gap: spacing.sm, marginBottom: spacing.gutter},
});
