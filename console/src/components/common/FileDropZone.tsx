import { Text } from '@mantine/core';
import { Upload } from 'lucide-react';
import { useDropzone } from 'react-dropzone';
import classes from './common.module.css';
import { IconTile } from './IconTile';

interface FileDropZoneProps {
  label: string;
  hint: string;
  /** Filters the file dialog only. The server judges a file by its content. */
  accept: string;
  multiple?: boolean;
  onDrop(files: File[]): void;
}

export function FileDropZone({ label, hint, accept, multiple = false, onDrop }: FileDropZoneProps) {
  const { getRootProps, getInputProps, isDragActive } = useDropzone({
    multiple,
    onDropAccepted: onDrop,
  });
  return (
    <div>
      <input {...getInputProps({ accept, style: { display: 'none' } })} />
      <div
        {...getRootProps({ role: 'button', className: classes.dropZone })}
        data-active={isDragActive}
      >
        <IconTile icon={Upload} tone="accent" />
        <Text size="sm" fw={600} mt={4}>
          {label}
        </Text>
        <Text size="xs" c="dimmed">
          {hint}
        </Text>
      </div>
    </div>
  );
}
