import type {MaterialDesignIconsIconName} from '@react-native-vector-icons/material-design-icons';
import type {Auth} from 'firebase/auth';
import type {Firestore} from 'firebase/firestore';
import type {Functions} from 'firebase/functions';
import type {ComponentType} from 'react';
import type {Point} from '../../domain/model/address';
import type {PhotoLimits} from '../../domain/model/basics';
import type {IceServer} from '../../domain/model/call';

export interface FirebaseConnection {
  auth: Auth;
  db: Firestore;
  functions: Functions;
}

export type IconName = MaterialDesignIconsIconName;

export interface GlyphProps {
  name: IconName;
  size: number;
  color: string;
}

/** A map fills its parent. Without `onMove` it is a still picture. */
export interface MapProps {
  pin: Point | null;
  onMove?: (pin: Point) => void;
  dark: boolean;
  label: string;
}

/** A JPEG in base64, re-encoded so that it holds no location data. */
export interface Photo {
  data: string;
  width: number;
  height: number;
}

export type PhotoSource = 'camera' | 'library';

export interface VoiceEvents {
  /** An ICE candidate, as JSON. */
  onCandidate(candidate: string): void;
  onState(state: 'connected' | 'interrupted' | 'failed'): void;
}

/** One side of a call. Descriptions are SDP text. */
export interface VoicePeer {
  offer(): Promise<string>;
  answer(offer: string): Promise<string>;
  takeAnswer(answer: string): Promise<void>;
  /** Only once the other side's description has been taken. */
  addCandidate(candidate: string): Promise<void>;
}

export interface Microphone {
  connect(iceServers: IceServer[], events: VoiceEvents): VoicePeer;
  setMuted(muted: boolean): void;
  /** Null where there is no earpiece to switch from. */
  setSpeaker: ((on: boolean) => void) | null;
  /** Ends the connection and frees the microphone. */
  close(): void;
}

export interface PushMessage {
  title: string;
  body: string;
}

export interface PushService {
  register(): Promise<void>;
  /** Returns the way to stop listening. */
  onMessage(handler: (message: PushMessage) => void): () => void;
  show(title: string, body: string): Promise<void>;
}

/** All that differs between a phone and a browser. `refused` is a permission that was denied. */
export interface Platform {
  firebase: FirebaseConnection;
  /** The web app's address, ending in a slash, for links that are shared. */
  webUrl: string;
  /** Which link the gateway's page comes back by. */
  returnTo: 'web' | 'app';
  Glyph: ComponentType<GlyphProps>;
  /** Null with no map key or tile address; the app then draws its own map of the cities. */
  StreetMap: ComponentType<MapProps> | null;
  locate(): Promise<Point | 'refused' | 'unavailable'>;
  pickPhoto(
    source: PhotoSource,
    limits: PhotoLimits,
  ): Promise<Photo | 'cancelled' | 'refused' | 'unreadable'>;
  openMicrophone(): Promise<Microphone | 'refused' | 'unavailable'>;
  share(text: string): Promise<'shared' | 'copied' | 'cancelled'>;
  saveCsv(name: string, text: string): Promise<void>;
  /** Resolves once the app can be used again: at once on a phone, and on coming back in a browser. */
  openCheckout(url: string): Promise<void>;
  /** Hands a point, or an address's text, to the maps app. */
  openDirections(destination: Point | string): Promise<void>;
  /** Null where permissions are not changed in the system's settings. */
  openSettings: (() => Promise<void>) | null;
  /** One short sound with a vibration. */
  chime(): void;
  reportCrash(error: unknown): void;
  push?: PushService;
}
