from jukepin.errors import ApiError


class InsufficientCreditsError(ApiError):
    status_code = 402
    code = "insufficient_credits"
    message = "The credit balance is lower than the cost of the request"


class UnknownBillingProviderError(ApiError):
    status_code = 422
    code = "billing_provider_unknown"
    message = "billingProvider is not a supported store"


class InvalidReceiptError(ApiError):
    status_code = 422
    code = "receipt_invalid"
    message = "The store did not issue this receipt for this app"


class RevokedReceiptError(ApiError):
    status_code = 422
    code = "receipt_revoked"
    message = "The store cancelled or refunded the transaction"


class UnknownProductError(ApiError):
    status_code = 422
    code = "receipt_product_unknown"
    message = "The transaction's product is not a credit pack"


class SandboxReceiptError(ApiError):
    status_code = 422
    code = "receipt_sandbox"
    message = "Sandbox receipts are credited only to store review accounts"


class PendingReceiptError(ApiError):
    status_code = 409
    code = "receipt_pending"
    message = "The transaction is not paid yet; resend the receipt once it is"


class ReceiptAlreadyRedeemedError(ApiError):
    status_code = 409
    code = "receipt_already_redeemed"
    message = "The transaction was credited to another account"


class ReceiptPatronMismatchError(ApiError):
    status_code = 409
    code = "receipt_patron_mismatch"
    message = "The transaction does not carry this patron's id"


class StoreUnavailableError(ApiError):
    status_code = 503
    code = "store_unavailable"
    message = "The store is not configured or cannot be reached; resend the receipt later"
