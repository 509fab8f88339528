import type { ErrorEvent, Exception, StackFrame } from '@sentry/react-native';
import { Platform } from 'react-native';

const BUNDLE_FILE_NAMES = ['app:///index.android.bundle', 'app:///main.jsbundle'];
const ERROR_CLASS_PATTERN = /^[A-Za-z]*Error$/;
const IDENTIFIER_PATTERN = /^[\w$.]+$/;

function buildFrame(frame: StackFrame, errorMessage: string): StackFrame {
  const functionName = frame.function ?? '';
  // The stack parser can mistake a line of a multi-line message for a frame.
  const isFromSourceCode =
    IDENTIFIER_PATTERN.test(functionName) && !errorMessage.includes(functionName);
  return {
    filename: BUNDLE_FILE_NAMES.find((fileName) => fileName === frame.filename),
    function: isFromSourceCode ? functionName : undefined,
    lineno: frame.lineno,
    colno: frame.colno,
    in_app: frame.in_app,
  };
}

function buildException({ type = '', value = '', mechanism, stacktrace }: Exception): Exception {
  return {
    type: ERROR_CLASS_PATTERN.test(type) ? type : 'Error',
    mechanism: { type: 'generic', handled: mechanism?.handled },
    stacktrace: { frames: stacktrace?.frames?.map((frame) => buildFrame(frame, value)) },
  };
}

/** Copies an allow-list of fields. Messages, breadcrumbs, URLs and extras may quote job data. */
export function buildCrashEvent(event: ErrorEvent): ErrorEvent {
  return {
    type: undefined,
    event_id: event.event_id,
    timestamp: event.timestamp,
    level: event.level,
    platform: event.platform,
    release: event.release,
    environment: event.environment,
    contexts: { os: { name: Platform.OS, version: String(Platform.Version) } },
    exception: { values: event.exception?.values?.map(buildException) },
  };
}
