from django.urls import path

from accounts import views
from accounts.voice_samples import VOICE_ROUTE_NAME, narrate_sample
from common.signed_urls import create_signed_route

urlpatterns = [
    path("auth/code", views.SendCodeView.as_view()),
    path("auth/verify", views.VerifyCodeView.as_view()),
    path("auth/refresh", views.RefreshTokenView.as_view()),
    path("auth/sign-out", views.SignOutView.as_view()),
    path("account", views.AccountView.as_view()),
    path("voices", views.VoiceListView.as_view()),
    create_signed_route(VOICE_ROUTE_NAME, narrate_sample),
]
