export interface ReceiptVerifier {}
