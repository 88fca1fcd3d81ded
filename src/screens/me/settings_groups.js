import {lightFormat} from 'date-fns/lightFormat';
import {parseISO} from 'date-fns/parseISO';
import {observer} from 'mobx-react';
import {useTranslation} from 'react-i18next';
import {useStore} from '../../components/app_context';
import {RowGroup} from '../../components/card';
import Row from '../../components/cells/row';
import {editDisplayName} from '../../components/people/display_name';
import SectionLabel from '../../components/section_label';
import {openSheet} from '../../components/sheets/sheet';
import {formatTime} from '../../i18n/formatters';
import {getLanguageName} from '../../i18n/languages';

export const LanguageSettings = observer(() => {
  const {t} = useTranslation();
  const {settings} = useStore();

  async function pickInterfaceLanguage() {
    const code = await openSheet('languagePicker', {
      title: t('me.interfaceLanguage'),
      autoLabel: t('me.deviceLanguage'),
      selectedCode: settings.uiLanguage ?? 'auto',
    });
    if (code) {
      settings.updateSettings({uiLanguage: code === 'auto' ? null : code});
    }
  }

  async function pickBriefLanguage() {
    const briefLanguage = await openSheet('languagePicker', {
      title: t('me.briefLanguage'),
      message: t('me.briefLanguageMessage'),
      selectedCode: settings.activeBriefLanguage,
      availableCodes: settings.serverLanguages?.output,
    });
    if (briefLanguage) {
      settings.updateSettings({briefLanguage});
    }
  }

  return (
    <>
      <SectionLabel>{t('me.language')}</SectionLabel>
      <RowGroup>
        <Row
          icon="globe"
          title={t('me.interface')}
          value={getLanguageName(settings.activeUiLanguage)}
          onPress={pickInterfaceLanguage}
        />
        <Row
          icon="languages"
          title={t('tabs.briefs')}
          value={getLanguageName(settings.activeBriefLanguage)}
          onPress={pickBriefLanguage}
        />
      </RowGroup>
    </>
  );
});

export const TaskSettings = observer(() => {
  const {t} = useTranslation();
  const {settings, today} = useStore();
  const reminderDate = parseISO(`${today}T${settings.activeReminderTime}`);

  async function pickReminderTime() {
    const date = await openSheet('dateTime', {
      title: t('me.reminders'),
      message: t('me.remindersMessage'),
      mode: 'time',
      initialValue: reminderDate,
    });
    if (date) {
      settings.updateSettings({reminderTime: lightFormat(date, 'HH:mm')});
    }
  }

  return (
    <>
      <SectionLabel>{t('tabs.tasks')}</SectionLabel>
      <RowGroup>
        <Row
          icon="person"
          title={t('me.name')}
          value={settings.displayName ?? t('me.notSet')}
          onPress={() => editDisplayName(settings)}
        />
        <Row
          icon="bell"
          title={t('me.reminders')}
          value={formatTime(reminderDate)}
          onPress={pickReminderTime}
        />
      </RowGroup>
    </>
  );
});
