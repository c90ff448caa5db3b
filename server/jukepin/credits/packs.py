from babel.numbers import get_currency_precision
from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from jukepin.credits import schemas
from jukepin.credits.models import CreditPack

STORED_PRICE_DECIMALS = 2


async def list_credit_packs(session: AsyncSession, currency: str) -> list[schemas.CreditPack]:
    """List the same figures in any currency: 2.99 GBP, 2.990 KWD and, without decimals, 299 JPY."""
    extra_decimals = max(get_currency_precision(currency) - STORED_PRICE_DECIMALS, 0)
    packs = await session.scalars(select(CreditPack).order_by(CreditPack.credits))
    return [
        schemas.CreditPack(
            id=pack.id,
            credits=pack.credits,
            price_minor=pack.price_minor * 10**extra_decimals,
            currency=currency,
        )
        for pack in packs
    ]
