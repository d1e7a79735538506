import type { ImageCodec, LayerTransform, Scene, Viewport } from '@surimono/renderer';
import type { ComponentType, JSXElementConstructor, PropsWithChildren, Ref } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';

export interface TokenStorage {
  readToken(): Promise<string | null>;
  writeToken(token: string): Promise<void>;
  clearToken(): Promise<void>;
}

/** For small values. Android cannot read a value over 2 MB, so documents go to FileStorage. */
export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  getMany(keys: string[]): Promise<Record<string, string | null>>;
  getAllKeys(): Promise<string[]>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface StoredFile {
  path: string;
  sizeBytes: number;
  modifiedAtMs: number;
}

/** Files private to the app. Paths are relative, and parent directories are created on demand. */
export interface FileStorage {
  /** Replaces the file atomically. */
  writeBytes(path: string, bytes: Uint8Array): Promise<void>;
  /** Replaces the file atomically. */
  writeText(path: string, text: string): Promise<void>;
  readBytes(path: string): Promise<Uint8Array>;
  readText(path: string): Promise<string>;
  copyFile(sourcePath: string, targetPath: string): Promise<void>;
  hasFile(path: string): Promise<boolean>;
  /** Returns a URI that `Image` can display. */
  getFileUri(path: string): Promise<string>;
  listFiles(directory: string): Promise<StoredFile[]>;
  /** Removes a file or a directory tree; a missing path is not an error. */
  removePath(path: string): Promise<void>;
}

export interface TransferRequest {
  url: string;
  headers: Record<string, string>;
  /** A FileStorage path. */
  path: string;
  signal: AbortSignal;
  onProgress(fraction: number): void;
}

/** Moves files without holding them in JavaScript. Rejects only when no response arrives. */
export interface FileTransfer {
  /** POSTs the file as the multipart field `file`. */
  uploadFile(request: TransferRequest): Promise<{ status: number; body: string }>;
  /** Creates the file only when the response is complete and its status is 200. */
  downloadFile(request: TransferRequest): Promise<{ status: number }>;
}

export interface PickedFile {
  name: string;
  sizeBytes: number;
  readBytes(): Promise<Uint8Array>;
}

export type PickerSource = 'library' | 'camera' | 'files';
export type PermissionKind = 'readPhotos' | 'savePhotos' | 'camera';

export interface Permissions {
  /** Tests, without prompting, whether the member has refused `kind`. */
  isDenied(kind: PermissionKind): Promise<boolean>;
  /** Prompts when the system allows it, and returns whether access is granted. */
  requestAccess(kind: PermissionKind): Promise<boolean>;
  openSettings(): Promise<void>;
}

export interface WebViewHandle {
  /** The page receives a `message` event: on `window` in iOS, on `document` in Android. */
  postMessage(message: string): void;
}

export interface WebViewProps {
  ref?: Ref<WebViewHandle>;
  source: { uri: string } | { html: string };
  accessibilityLabel: string;
  style?: StyleProp<ViewStyle>;
  scrollEnabled?: boolean;
  onMessage(event: { nativeEvent: { data: string } }): void;
  onError?(): void;
  onHttpError?(): void;
}

export type LinearGradientProps = PropsWithChildren<{
  colors: string[];
  locations?: number[];
  start?: { x: number; y: number };
  end?: { x: number; y: number };
  style?: StyleProp<ViewStyle>;
}>;

export interface SceneCanvasProps {
  scene: Pick<Scene, 'attach'>;
  /** In layout points. */
  viewport: Pick<SharedValue<Viewport>, 'get'>;
  /** Applies to the scene's active plane. */
  activeTransform: Pick<SharedValue<LayerTransform>, 'get'>;
}

/** Everything that the app needs from its host. The entry point supplies it to `App`. */
export interface PlatformServices {
  apiUrl: string;
  tokenStorage: TokenStorage;
  keyValueStorage: KeyValueStorage;
  fileStorage: FileStorage;
  fileTransfer: FileTransfer;
  permissions: Permissions;
  /** Calls `listener` with the current state and on every change; returns the unsubscribe function. */
  subscribeToConnectivity(listener: (isOnline: boolean) => void): () => void;
  /** BCP 47 tags, most preferred first. */
  getLanguageTags(): string[];
  /** Applies to the keyboard, the pickers and the system bars. */
  setSystemAppearance(appearance: 'light' | 'dark' | 'system'): void;
  /** Resolves to null when the member cancels. */
  pickFile(source: PickerSource): Promise<PickedFile | null>;
  saveToPhotoLibrary(path: string): Promise<void>;
  /** Opens the system share sheet; the last segment of `path` is the shared file's name. */
  shareFile(path: string, mimeType: string): Promise<void>;
  copyText(text: string): Promise<void>;
  playHapticTick(): void;
  /** Runs the OIDC authorization code flow; resolves to null when the member cancels. */
  requestIdToken(provider: { issuer: string; clientId: string }): Promise<string | null>;
  loadFontFile(fileName: string): Promise<Uint8Array>;
  imageCodec: ImageCodec;
  /** Puts the planes that a scene has composited on the screen, and moves them. */
  SceneCanvas: ComponentType<SceneCanvasProps>;
  WebView: ComponentType<WebViewProps>;
  LinearGradient: JSXElementConstructor<LinearGradientProps>;
}
