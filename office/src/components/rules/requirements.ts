import { Camera, MessageSquareText, Signature } from 'lucide-react';

export const REQUIREMENTS = [
  { field: 'requiresNote', icon: MessageSquareText },
  { field: 'requiresPhoto', icon: Camera },
  { field: 'requiresSignature', icon: Signature },
] as const;
