import {useEffect, useEffectEvent} from 'react';
import {SECOND} from '../../../../domain/time';
import {Button, Card, Text} from '../../../components';
import type {Ring} from '../../../hooks/useOtherSide';
import {useNow} from '../../../hooks/useNow';
import {useUser} from '../../../hooks/useUser';
import {useWords} from '../../../hooks/useWords';
import {platform} from '../../../platform/current';
import {acceptCall, closeCall, declineCall, placeCall, type CurrentCall} from '../../../store/call';
import {showPush} from '../alerts/useAnnounce';
import {CallButton, CallStage, Topmost} from './CallStage';

const CHIME_EVERY = 2.5 * SECOND;
const GOODBYE = 2 * SECOND;

function Incoming({callId, other}: Ring) {
  const {t} = useWords();
  const uid = useUser().id;
  const status = t('chat.call.incoming');

  const push = useEffectEvent(() => showPush({title: other.name, body: status}));
  useEffect(() => {
    const {chime} = platform();
    push();
    chime();
    const ringing = setInterval(chime, CHIME_EVERY);
    return () => clearInterval(ringing);
  }, [callId]);

  return (
    <CallStage pulsing other={other} status={status}>
      <CallButton
        look="danger"
        icon="phone-hangup"
        label={t('chat.call.decline')}
        onPress={() => declineCall(callId)}
      />
      <CallButton
        look="success"
        icon="phone"
        label={t('chat.call.accept')}
        onPress={() => acceptCall(uid, other, callId)}
      />
    </CallStage>
  );
}

function Ongoing({other, voice, state: {phase, connectedAt, muted, speaker}}: CurrentCall) {
  const {t, when} = useWords();
  const now = useNow(SECOND);
  return (
    <CallStage
      pulsing={connectedAt === null}
      other={other}
      status={t(`chat.call.phase.${phase}`)}
      detail={
        connectedAt !== null && (
          <Text role="timer" kind="heading" colour="onBrand">
            {when.stopwatch(now - connectedAt)}
          </Text>
        )
      }
    >
      <CallButton
        on={muted}
        icon={muted ? 'microphone-off' : 'microphone'}
        label={t('chat.call.mute')}
        onPress={() => voice.setMuted(!muted)}
      />
      {speaker !== null && (
        <CallButton
          on={speaker}
          icon="volume-high"
          label={t('chat.call.speaker')}
          onPress={() => voice.setSpeaker(!speaker)}
        />
      )}
      <CallButton
        look="danger"
        icon="phone-hangup"
        label={t('chat.call.hangUp')}
        onPress={closeCall}
      />
    </CallStage>
  );
}

function Ended({other, state: {ending, error}}: CurrentCall) {
  const {t, explain} = useWords();
  const uid = useUser().id;
  const {openSettings} = platform();

  useEffect(() => {
    if (ending !== 'hungUp') return;
    const leaving = setTimeout(closeCall, GOODBYE);
    return () => clearTimeout(leaving);
  }, [ending]);

  const refused = ending === 'microphoneRefused';
  const advice =
    (refused && t(openSettings ? 'chat.call.allowOnPhone' : 'chat.call.allowInBrowser')) ||
    (ending === 'noMicrophone' && t('chat.call.findMicrophone')) ||
    (ending === 'failed' && explain(error));
  const detail = !!advice && (
    <Card role="alert">
      <Text align="center">{advice}</Text>
      {refused && openSettings && (
        <Button label={t('common.openSettings')} onPress={openSettings} />
      )}
    </Card>
  );
  return (
    <CallStage other={other} status={t(`chat.call.ending.${ending ?? 'hungUp'}`)} detail={detail}>
      {ending !== 'hungUp' && (
        <CallButton
          look="success"
          icon="phone"
          label={t('chat.call.again')}
          onPress={() => placeCall(uid, other)}
        />
      )}
      <CallButton icon="close" label={t('common.close')} onPress={closeCall} />
    </CallStage>
  );
}

export default function CallOverlay({
  ring,
  current,
}: {
  ring: Ring | null;
  current: CurrentCall | null;
}) {
  const over = !!current?.state.ending;
  // A new ring takes the place of a call that is over, but not of why this ring couldn't be taken.
  const incoming = ring && (!current || (over && current.voice.callId !== ring.callId));
  const Current = over ? Ended : Ongoing;
  return (
    <Topmost onBack={() => over && closeCall()}>
      {incoming ? <Incoming {...ring} /> : current && <Current {...current} />}
    </Topmost>
  );
}
