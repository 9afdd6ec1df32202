export interface CodeScannerProps {}
