import type { BrandCategory } from './types';

export const CRYPTO_SERVICES: BrandCategory = {
  keywords: 'airdrop claim connect kyc restore seed suite support sync wallet withdraw',
  brands: [
    {
      title: 'Binance',
      names: 'binance',
      domains: 'binance.com binance.us binance.info binance.org binance.vision',
    },
    { title: 'Bitfinex', names: 'bitfinex', domains: 'bitfinex.com' },
    { title: 'Bitget', names: 'bitget', domains: 'bitget.com' },
    { title: 'Bitpanda', names: 'bitpanda', domains: 'bitpanda.com' },
    { title: 'Bitstamp', names: 'bitstamp', domains: 'bitstamp.net' },
    { title: 'Bitvavo', names: 'bitvavo', domains: 'bitvavo.com' },
    { title: 'Blockchain.com', names: 'blockchaincom', domains: 'blockchain.com blockchain.info' },
    { title: 'Bybit', names: 'bybit', domains: 'bybit.com' },
    { title: 'Coinbase', names: 'coinbase', domains: 'coinbase.com' },
    { title: 'Crypto.com', names: 'cryptocom', domains: 'crypto.com' },
    { title: 'Exodus', ambiguousNames: 'exodus', domains: 'exodus.com exodus.io' },
    { title: 'Kraken', ambiguousNames: 'kraken', domains: 'kraken.com' },
    { title: 'KuCoin', names: 'kucoin', domains: 'kucoin.com' },
    {
      title: 'Ledger',
      names: 'ledgerlive',
      ambiguousNames: 'ledger',
      domains: 'ledger.com ledgerwallet.com',
    },
    { title: 'MetaMask', names: 'metamask', domains: 'metamask.io' },
    { title: 'OKX', names: 'okx', domains: 'okx.com' },
    { title: 'OpenSea', names: 'opensea', domains: 'opensea.io' },
    { title: 'PancakeSwap', names: 'pancakeswap', domains: 'pancakeswap.finance' },
    { title: 'Phantom', ambiguousNames: 'phantom', domains: 'phantom.com phantom.app' },
    { title: 'Trezor', names: 'trezor', domains: 'trezor.io' },
    { title: 'Trust Wallet', names: 'trustwallet', domains: 'trustwallet.com' },
    { title: 'Uniswap', names: 'uniswap', domains: 'uniswap.org' },
    {
      title: 'WalletConnect',
      names: 'walletconnect',
      domains: 'walletconnect.com walletconnect.network walletconnect.org',
    },
  ],
};
