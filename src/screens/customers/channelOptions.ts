import {CHANNELS, type Channel} from '../../../domain/leads/channels';
import type {Option} from '../../components/overlays/OptionPicker';
import {translate} from '../../locales/i18n';

export function describeChannel(channel: Channel): string {
  return translate(`customers.channels.${channel}`);
}

export function getChannelOptions(): Option<Channel>[] {
  return CHANNELS.map(channel => ({value: channel, label: describeChannel(channel)}));
}
