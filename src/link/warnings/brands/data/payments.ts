import type { BrandCategory } from './types';

export const PAYMENT_SERVICES: BrandCategory = {
  keywords: 'dispute payout refund transfer',
  brands: [
    { title: 'Alipay', names: 'alipay', domains: 'alipay.com alipayobjects.com alipayplus.com' },
    {
      title: 'American Express',
      names: 'americanexpress amex',
      domains: 'americanexpress.com amex.com amex aexp.com aexp-static.com',
    },
    { title: 'Cash App', names: 'cashapp', domains: 'cash.app cash.me cashapp.com' },
    { title: 'GCash', names: 'gcash', domains: 'gcash.com' },
    { title: 'Interac', names: 'interac', domains: 'interac.ca' },
    { title: 'JCB', names: 'myjcb', ambiguousNames: 'jcb', domains: 'jcb.co.jp jcb' },
    { title: 'Klarna', names: 'klarna', domains: 'klarna.com klarna.net klarnacdn.net' },
    { title: 'Mastercard', names: 'mastercard', domains: 'mastercard.com mastercard.us' },
    {
      title: 'Mercado Pago',
      names: 'mercadopago',
      domains: 'mercadopago.com mercadopago.com.br mpago.la',
    },
    { title: 'MoneyGram', names: 'moneygram', domains: 'moneygram.com' },
    { title: 'Payoneer', names: 'payoneer', domains: 'payoneer.com' },
    {
      title: 'PayPal',
      names: 'paypal',
      domains: `paypal.com paypal.me paypal.ai paypalobjects.com paypal-community.com
        paypal-communication.com paypal-corp.com paypal-gifts.com paypal-status.com
        paypalcredit.com py.pl pypl.com`,
    },
    {
      title: 'PayPay',
      names: 'paypay',
      domains: 'paypay.ne.jp paypay-bank.co.jp paypay-card.co.jp',
    },
    { title: 'Paytm', names: 'paytm', domains: 'paytm.com paytm.me paytmbank.com' },
    { title: 'PhonePe', names: 'phonepe', domains: 'phonepe.com phon.pe' },
    { title: 'Skrill', names: 'skrill', domains: 'skrill.com' },
    {
      title: 'Stripe',
      ambiguousNames: 'stripe',
      domains: 'stripe.com stripe.network stripecdn.com',
    },
    { title: 'TWINT', names: 'twint', domains: 'twint.ch' },
    { title: 'Venmo', names: 'venmo', domains: 'venmo.com' },
    { title: 'Visa', ambiguousNames: 'visa', domains: 'visa.com visa' },
    { title: 'Western Union', names: 'westernunion', domains: 'westernunion.com wu.com' },
    {
      title: 'Wise',
      names: 'transferwise',
      ambiguousNames: 'wise',
      domains: 'wise.com transferwise.com',
    },
    {
      title: 'Zelle',
      names: 'zellepay',
      ambiguousNames: 'zelle',
      domains: 'zellepay.com zelle.com',
    },
  ],
};
