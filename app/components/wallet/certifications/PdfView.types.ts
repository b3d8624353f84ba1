export interface PdfViewProps {
  base64: string;
  label: string;
}
