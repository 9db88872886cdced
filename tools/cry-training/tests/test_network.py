import torch

from cry_training.network import CryDetector, fuse_model


def test_fusing_a_model_keeps_its_logits():
    torch.manual_seed(1)
    model = CryDetector().eval()
    for layer in model.layers:
        layer.normalization.running_mean.normal_()
    inputs = torch.randn(1, 40, 64, 1)

    fused_model = fuse_model(model)

    torch.testing.assert_close(fused_model(inputs), model(inputs), atol=1e-3, rtol=0)
